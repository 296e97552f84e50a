// Random commands, delayed engine events and force-quits, checked against a model of what the listener heard.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { sum_by } from '#app/common/collections.js'
import { start_player } from '#test/support/playback.js'
import { assert_property } from '#test/support/property.js'

// Short tracks make most runs cross boundaries, and the long last one keeps every run from finishing.
const TRACK_DURATIONS_MS = [7000, 20_500, 3000, 11_000, 45_000, 9000, 6_000_000]
const BOOK_IDS = ['first', 'second']
const ROUNDING_MS = 25

const create_model = () => ({
  books: Object.fromEntries(BOOK_IDS.map((id) => [id, { position_ms: 0, speed: 1, allowed_loss_ms: 0 }])),
  book_id: BOOK_IDS[0],
  audible_ms: 0,
  listened_ms: 0,
  is_playing: true,
  is_rewind_due: true
})

const pause_model = (model) => Object.assign(model, { is_playing: false, audible_ms: model.books[model.book_id].position_ms })

const seek_model = (model, position_ms) => {
  Object.assign(model, { audible_ms: Math.max(0, position_ms), is_rewind_due: false })
  model.books[model.book_id].position_ms = model.audible_ms
}

const STEPS = {
  play: ({ playback }, model, { book_id }) => {
    playback.play_book({ book_id })
    if (model.is_playing && model.book_id === book_id) return
    const is_rewind_due = model.is_rewind_due || model.book_id !== book_id
    const audible_ms = Math.max(0, model.books[book_id].position_ms - (is_rewind_due ? 2000 : 0))
    Object.assign(model, { book_id, is_rewind_due, is_playing: true, audible_ms })
  },
  pause: ({ playback }, model) => {
    playback.pause_playback()
    pause_model(model)
  },
  skip_back: ({ playback }, model) => {
    playback.skip_back()
    seek_model(model, model.audible_ms - 15_000)
  },
  skip_forward: ({ playback }, model) => {
    playback.skip_forward()
    seek_model(model, model.audible_ms + 30_000)
  },
  jump: ({ playback }, model, { position_ms }) => {
    playback.jump_to_position({ position_ms, reason: 'scrub' })
    seek_model(model, position_ms)
  },
  set_speed: ({ playback }, model, { speed }) => {
    playback.set_speed({ speed })
    model.books[model.book_id].speed = speed
  },
  // Events from the end of a wait, and from the commands after it, arrive only when the next wait begins.
  wait: async ({ audio_player, advance_playback }, model, { elapsed_ms, is_delayed }) => {
    audio_player.release_events()
    await advance_playback(elapsed_ms - 1)
    if (is_delayed) audio_player.hold_events()
    await advance_playback(1)
    if (!model.is_playing) return
    const book = model.books[model.book_id]
    model.audible_ms += elapsed_ms * book.speed
    model.listened_ms += elapsed_ms
    if (model.audible_ms > book.position_ms) model.is_rewind_due = true
    Object.assign(book, { position_ms: Math.max(book.position_ms, model.audible_ms), allowed_loss_ms: 1000 * book.speed })
  }
}

const check_restored_positions = (player, model) => {
  for (const [book_id, book] of Object.entries(model.books)) {
    const restored_ms = player.get_stored_position(book_id) ?? 0
    const loss_ms = book.position_ms - restored_ms
    const message = `${book_id}: restored ${restored_ms}, expected ${book.position_ms}`
    assert.ok(loss_ms >= -ROUNDING_MS && loss_ms <= book.allowed_loss_ms + ROUNDING_MS, message)
    Object.assign(book, { position_ms: restored_ms, allowed_loss_ms: 0 })
  }
  assert.ok(sum_by(player.list_sessions(), (session) => session.listenedMs) <= model.listened_ms)
  assert.equal(player.playback.get_state().book_id, model.book_id)
  Object.assign(pause_model(model), { is_rewind_due: true })
}

const step_arbitrary = fc.record({
  name: fc.constantFrom('wait', 'wait', 'wait', 'play', 'force_quit', ...Object.keys(STEPS)),
  book_id: fc.constantFrom(...BOOK_IDS),
  position_ms: fc.nat(120_000),
  speed: fc.constantFrom(1, 0.5, 2, 3),
  elapsed_ms: fc.integer({ min: 1, max: 24 }).map((count) => count * 250),
  is_delayed: fc.boolean(),
  is_engine_awaited: fc.boolean()
})

test('the restored position is never ahead of the true one, nor more than 1 s of playback behind it', async () => {
  await assert_property(fc.asyncProperty(fc.array(step_arbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
    let player = await start_player({ track_durations_ms: TRACK_DURATIONS_MS })
    player.add_book({ id: BOOK_IDS[1], track_durations_ms: TRACK_DURATIONS_MS })
    player.playback.play_book({ book_id: BOOK_IDS[0] })
    const model = create_model()

    for (const step of [...steps, { name: 'force_quit' }]) {
      assert.deepEqual(player.errors, [])
      if (step.name === 'force_quit') check_restored_positions(player = await player.force_quit(), model)
      else await STEPS[step.name](player, model, step)
      if (step.is_engine_awaited) await player.advance_playback(0)
    }
  }), { run_count: 150 })
})
