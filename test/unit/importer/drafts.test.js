import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { create_draft, merge_drafts, split_draft } from '#app/importer/drafts.js'
import { match_stored_tracks } from '#app/importer/match-stored-tracks.js'
import { order_by_track_number } from '#app/importer/track-order.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { build_track } from '#test/support/import-tracks.js'
import { assert_property } from '#test/support/property.js'

const clock = create_fake_clock()

test('order_by_track_number applies only where the numbers give another, unambiguous order', () => {
  const get_order = (...entries) => order_by_track_number(entries.map(([path, track_number, disc_number = null]) => (
    build_track(path, { track_number, disc_number })
  )))?.map(({ name }) => name).join('')
  assert.equal(get_order(['a', 1, 2], ['b', 2, 1], ['c', 1, 1]), 'cba')
  assert.equal(get_order(['CD1/a', 2], ['CD1/b', 1], ['CD2/c', 2], ['CD2/d', 1]), 'badc')
  assert.equal(get_order(['a', 1], ['b', 2]), undefined)
  assert.equal(get_order(['a', 2], ['b', 1], ['c', null]), undefined)
  assert.equal(get_order(['a', 2], ['b', 1], ['c', 1]), undefined)
})

test('splitting a directory names each single track by its file, and merging the parts restores the book', () => {
  const draft = create_draft({ clock, tracks: ['Tales/Fox.mp3', 'Tales/Owl.mp3'].map((path) => build_track(path)) })
  const parts = split_draft({ clock, draft, track_groups: draft.tracks.map((track) => [track]) })
  assert.deepEqual(parts.map(({ title }) => title), ['Fox', 'Owl'])
  assert.deepEqual(merge_drafts({ clock, drafts: parts }), draft)
})

test('a merge keeps edited text', () => {
  const [first_draft, second_draft] = ['a.mp3', 'b.mp3'].map((path) => create_draft({ clock, tracks: [build_track(path)] }))
  const drafts = [{ ...first_draft, author: 'Edited author' }, { ...second_draft, title: 'Edited title' }]
  const { title, author } = merge_drafts({ clock, drafts })
  assert.deepEqual([title, author], ['Edited title', 'Edited author'])
})

test('a book at a limit is accepted, and a merge that exceeds it is rejected', () => {
  const chapters = Array.from({ length: 10_000 }, (_, index) => ['Chapter', index])
  const other_draft = create_draft({ clock, tracks: [build_track('b.mp3')] })
  const cases = [
    [Array(5000).fill(build_track('a.mp3')), /5,000 tracks/],
    [[build_track('a.m4b', { chapters })], /10,000 chapters/]
  ]
  for (const [tracks, message] of cases) {
    const drafts = [create_draft({ clock, tracks }), other_draft]
    assert.throws(() => merge_drafts({ clock, drafts }), { code: 'limit_exceeded', message })
  }
})

test('attached tracks take the stored order, whether renamed or retagged', () => {
  const tracks = [1, 2, 3, 4, 5, 6]
    .map((number) => ({ ...build_track(`${number % 3}.mp3`, { duration_ms: number * 5000 }), size_bytes: number * 1000 }))
  const changes = [
    (track) => track,
    (track) => ({ ...track, name: 'renamed.mp3' }),
    (track) => ({ ...track, size_bytes: track.size_bytes + 7 })
  ]
  const permutations = fc.shuffledSubarray(tracks, { minLength: tracks.length })
  assert_property(fc.property(permutations, fc.constantFrom(...changes), (stored_order, change_track) => {
    const stored_tracks = stored_order
      .map((track, order) => ({ order, fileName: track.name, sizeBytes: track.size_bytes, durationMs: track.duration_ms }))
    assert.deepEqual(match_stored_tracks({ tracks: tracks.map(change_track), stored_tracks }), stored_order.map(change_track))
  }))
})

test('an attached track keeps the duration that playback corrected', () => {
  const stored_tracks = [{ order: 0, fileName: 'a.aac', sizeBytes: 1000, durationMs: 10_400, isDurationEstimated: false }]
  const [track] = match_stored_tracks({ tracks: [{ ...build_track('a.aac'), is_duration_estimated: true }], stored_tracks })
  assert.deepEqual([track.duration_ms, track.is_duration_estimated], [10_400, false])
})
