// Imports files through the real screens, in a browser test.

import { fileURLToPath } from 'node:url'

import { get_button, press_button } from './browser.js'

const get_import_fixture = (name) => fileURLToPath(new URL(`../fixtures/imports/${name}`, import.meta.url))

/** "The Lantern Keeper" by Odile Marchbank: 26 minutes, 12 chapters and a cover. */
export const M4B_FIXTURE_PATH = get_import_fixture('lantern-keeper.m4b')

/** "The Salt Road" by Perrin Ashgrove: three MP3s that start at 0, 20 and 45 s, and a JPG. */
export const ZIP_FIXTURE_PATH = get_import_fixture('salt-road.zip')

export const TRUNCATED_FLAC_FIXTURE_PATH = get_import_fixture('unfinished-bridge.flac')

/** Opens Import from Shelf. An empty Shelf has two such buttons. */
export const open_import = (page) => get_button(page, 'Import').first().click()

/** Answers the picker of the Import screen with `paths`. */
export const choose_files = async (page, paths, button_name = 'Choose files') => {
  const [file_chooser] = await Promise.all([page.waitForEvent('filechooser'), press_button(page, button_name)])
  await file_chooser.setFiles(paths)
}

export const add_to_shelf = async (page) => {
  await press_button(page, 'Add to shelf')
  await page.getByRole('heading', { name: 'Shelf', level: 1 }).waitFor()
}

/** Goes from Shelf through Import, and resolves back on Shelf. */
export const import_files = async (page, paths) => {
  await open_import(page)
  await choose_files(page, paths)
  await add_to_shelf(page)
}

/** Resolves with `[title, ...track names]` for each stored book. */
export const list_book_tracks = (page) => page.evaluate(() => {
  const { books, tracks } = window.flyleaf.context.storage
  return books.list_records().map(({ id, title }) => [title, ...tracks.get(id).map(({ fileName }) => fileName)])
})
