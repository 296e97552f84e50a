// A small seeded library, and the steps that the browser tests of Shelf and the book screens share.

import { choose_menu_item, press_button } from './browser.js'
import { build_audio } from './import-inputs.js'
import { store_completion } from './journal.js'
import { store_book, store_position } from './records.js'
import { seed_device } from './seed-device.js'

const TRACK_DURATION_MS = 60_000

/** Seeds "Emma" (at 1:30 of 3:00), "Candide" (finished) and "Walden" (not started), in that recent order. `extend_records` adds more. */
export const seed_library = ({ page, extend_records }) => seed_device({
  page,
  track_content: build_audio({ duration_ms: TRACK_DURATION_MS }),
  write_records: (storage) => {
    const store_titled_book = (fields) =>
      store_book({ storage, id: fields.title.toLowerCase(), track_durations_ms: Array(3).fill(TRACK_DURATION_MS), ...fields })
    const finished_at = '2026-02-01T12:00:00.000Z'
    const book = store_titled_book({
      title: 'Emma',
      author: 'Jane Austen',
      sizeBytes: 5e6,
      status: 'inProgress',
      lastPlayedAt: '2026-02-02T12:00:00.000Z'
    })
    store_position({ storage, book_id: 'emma', position_ms: 90_000 })
    store_completion({
      storage,
      book: store_titled_book({ title: 'Candide', author: 'Voltaire', status: 'finished', finishedAt: finished_at })
    })
    store_position({ storage, book_id: 'candide', position_ms: 3 * TRACK_DURATION_MS })
    store_titled_book({ title: 'Walden', author: 'Henry Thoreau', narrator: 'Zoë Park', sizeBytes: 20e6 })
    extend_records?.({ storage, book })
  }
})

export const get_shelf_book = (page, title) => page.getByRole('main').getByRole('button', { name: new RegExp(`^${title},`) })

export const long_press_book = async (page, title) => {
  await get_shelf_book(page, title).hover()
  await page.mouse.down()
  await page.getByRole('menu').waitFor()
  await page.mouse.up()
}

/** Chooses `name` from "More actions" on Book Detail. */
export const choose_book_action = async (page, name) => {
  await press_button(page, 'More actions')
  await choose_menu_item(page, name)
}
