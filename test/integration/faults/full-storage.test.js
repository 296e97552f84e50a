// Storage fills up at each record write of each operation in turn. Once space is freed, the result equals that of a run without faults.

import assert from 'node:assert/strict'
import { mock, test } from 'node:test'

import { get_user_message } from '#app/common/user-error.js'
import { set_completion_date } from '#app/journal/completions.js'
import { delete_note, save_note } from '#app/journal/notes.js'
import { save_book_details } from '#app/library/edit-book.js'
import { rate_book } from '#app/library/rate-book.js'
import { delete_book_audio, remove_books } from '#app/library/remove-books.js'
import { clear_book_cover } from '#app/library/set-cover.js'
import { export_json_text } from '#test/support/journal.js'
import { create_node_device } from '#test/support/node-device.js'

mock.timers.enable({ apis: ['setTimeout'] })

// New ids are random, and a retried finish is dated by its last checkpoint, up to a second later.
const VARIABLE_TEXT_PATTERN = /\w{8}(-\w{4}){3}-\w{12}|\.\d{3}Z/g
const book_id = 'emma'

const play_for = async (app, { elapsed_ms, ...params }) => {
  app.playback.play_book(params)
  await app.audio_player.advance_playback(elapsed_ms)
}

/** An operation that throws is repeated, as the listener would. */
const OPERATIONS = {
  'adding a quote': (app) => save_note({ ...app, book_id, kind: 'quote', position_ms: 1000, text: 'New' }),
  'editing a bookmark': (app) => save_note({ ...app, book_id, kind: 'bookmark', note_id: 'bookmark-1', text: 'Edited' }),
  'deleting a bookmark': (app) => delete_note({ ...app, book_id, kind: 'bookmark', note_id: 'bookmark-1' }),
  'rating a book': (app) => rate_book({ ...app, book_id, stars: 2, review: 'Long' }),
  'editing details': (app) => save_book_details({ ...app, book_id, details: { title: 'Persuasion', author: '' } }),
  'deleting a cover': (app) => clear_book_cover({ ...app, book_id }),
  'changing a finish date': (app) =>
    set_completion_date({ ...app, book_id, completion_id: 'completion-1', finished_at: new Date(0).toISOString() }),
  'marking finished': (app) => app.playback.mark_finished({ book_id }),
  'marking an unloaded book finished': (app) => app.playback.mark_finished({ book_id: 'walden' }),
  'marking unfinished': (app) => app.playback.mark_unfinished({ book_id: 'candide', keep_completion: false }),
  'freeing up space': (app) => delete_book_audio({ ...app, book_id }),
  'removing books': (app) => remove_books({ ...app, book_ids: [book_id, 'walden'] }),
  'playing to the end': (app) => play_for(app, { book_id, position_ms: 177_000, elapsed_ms: 4000 }),
  'playing two books in turn': async (app) => {
    for (const id of [book_id, 'candide', book_id]) await play_for(app, { book_id: id, elapsed_ms: 3000 })
    assert.equal(app.audio_player.engine.is_playing, true)
    app.playback.pause_playback()
    app.playback.skip_back()
  }
}

/** Resolves with what the next launch finds. */
const read_outcome = async (device) => {
  const app = await device.launch_app()
  const library_export = JSON.parse((await export_json_text(app)).replace(VARIABLE_TEXT_PATTERN, ''))
  return { library_export, playback_state: app.playback.get_state(), paths: await device.list_media_paths() }
}

/** `run_scenario({ device, fill_storage })` runs without a failure, and then with storage full after 0, 1, 2… writes. */
const sweep_writes = async ({ test_context, run_scenario }) => {
  const reference_device = await create_node_device(test_context)
  await run_scenario({ device: reference_device, fill_storage: () => {} })
  const expected_outcome = await read_outcome(reference_device)

  for (let write_count = 0, has_failed = true; has_failed; write_count += 1) {
    const device = await create_node_device(test_context)
    const mode = write_count % 2 === 0 ? 'silent' : 'throwing'
    await run_scenario({ device, fill_storage: () => device.set_storage_mode(mode, { write_count, is_permanent: true }) })
    has_failed = device.errors.length > 0
    assert.ok(has_failed || write_count > 0, 'No failure was reported')
    for (const error of device.errors) assert.match(get_user_message(error), /storage space/)
    assert.deepEqual({ write_count, ...await read_outcome(device) }, { write_count, ...expected_outcome })
  }
}

for (const [title, run_operation] of Object.entries(OPERATIONS)) {
  test(`${title} on full storage is reported, and completes once space is freed`, (test_context) => sweep_writes({
    test_context,
    run_scenario: async ({ device, fill_storage }) => {
      const app = await device.launch_app()
      app.storage.settings.patch({ syncEnabled: false })
      fill_storage()
      const error = await Promise.resolve(app).then(run_operation).then(() => null, (error) => error)
      device.set_storage_mode('normal')
      app.set_foreground(true)
      if (error === null) return
      device.errors.push(error)
      await run_operation(app)
    }
  }))
}

test('a launch on full storage opens the library, and the next one completes its recovery', (test_context) => sweep_writes({
  test_context,
  run_scenario: async ({ device, fill_storage }) => {
    fill_storage()
    assert.equal((await device.launch_app()).playback.get_state().position_ms, 70_000)
    device.set_storage_mode('normal')
  }
}))

for (const title of ['freeing up space', 'removing books']) {
  test(`${title} succeeds on full storage, and the space it frees saves an unsaved position`, async (test_context) => {
    const device = await create_node_device(test_context)
    const app = await device.launch_app()
    device.set_storage_mode('silent')
    app.playback.jump_to_position({ book_id: 'candide', position_ms: 5000, reason: 'scrub' })
    await OPERATIONS[title](app)
    const { storage } = await device.launch_app()
    assert.deepEqual(storage.books.list_records().filter((book) => book.hasAudio).map((book) => book.id), ['candide'])
    assert.equal(storage.positions.get('candide').positionMs, 5000)
  })
}
