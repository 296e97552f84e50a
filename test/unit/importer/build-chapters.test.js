import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { sum_by } from '#app/common/collections.js'
import { build_chapters } from '#app/importer/build-chapters.js'
import { build_track } from '#test/support/import-tracks.js'
import { assert_property } from '#test/support/property.js'

const list_chapters = (...tracks) => build_chapters({ tracks }).map(({ title, startMs }) => [title, startMs])

test('a single track without chapters has none', () => assert.deepEqual(list_chapters(build_track('a.mp3', { title: 'Tag' })), []))

test('tracks are named by title tag, or by file name where the tags are absent or all equal', () => {
  assert.deepEqual(list_chapters(build_track('a.mp3', { title: 'One' }), build_track('b.mp3')), [['One', 0], ['b', 10_000]])
  const equal_title_tracks = ['a.mp3', 'b.mp3'].map((path) => build_track(path, { title: 'Same' }))
  assert.deepEqual(list_chapters(...equal_title_tracks), [['a', 0], ['b', 10_000]])
})

test('embedded chapters are sorted and start at 0, without empty ones and those past the end', () => {
  const chapters = [['Late', 10_000], ['', 7000], ['Empty', 2000], ['First', 2000]]
  assert.deepEqual(list_chapters(build_track('a.m4b', { chapters })), [['First', 0], ['Chapter 2', 7000]])
})

test('embedded chapters are offset across tracks, and each other track is one chapter', () => {
  const tracks = [
    build_track('a.m4b', { chapters: [['A', 0], ['Past', 12_000]] }),
    build_track('b.m4b'),
    build_track('c.m4b', { chapters: [['C', 0]] })
  ]
  assert.deepEqual(build_chapters({ tracks }), [
    { title: 'A', startMs: 0, endMs: 10_000, source: 'embedded' },
    { title: 'b', startMs: 10_000, endMs: 20_000, source: 'track' },
    { title: 'C', startMs: 20_000, endMs: 30_000, source: 'embedded' }
  ])
})

test('only an OverDrive marker that repeats the previous name continues its chapter', () => {
  const build_parts = (chapter_kind) => [
    build_track('1.mp3', { chapter_kind, chapters: [['One', 0], ['One (04:10)', 4000], ['Two', 8000]] }),
    build_track('2.mp3', { chapter_kind, chapters: [['  Two (Continued)', 0], ['Two (1:02:03)', 2000], ['Three (00:00)', 5000]] })
  ]
  assert.deepEqual(list_chapters(...build_parts('overdrive')), [['One', 0], ['Two', 8000], ['Three (00:00)', 15_000]])
  assert.equal(list_chapters(...build_parts('standard')).length, 6)
})

test('chapters always cover the whole book without gaps', () => {
  const chapters = fc.array(fc.tuple(fc.constantFrom('', 'A', 'A (continued)'), fc.integer({ min: -5, max: 60 })))
  const track = fc.record({
    duration_ms: fc.integer({ min: 1, max: 50 }),
    chapter_kind: fc.constantFrom('standard', 'overdrive'),
    chapters
  })
  assert_property(fc.property(fc.array(track, { minLength: 2 }), (track_fields) => {
    let end_ms = 0
    for (const { title, startMs, endMs } of build_chapters({ tracks: track_fields.map((fields) => build_track('a.mp3', fields)) })) {
      assert.ok(title !== '' && startMs === end_ms && endMs > startMs)
      end_ms = endMs
    }
    assert.equal(end_ms, sum_by(track_fields, ({ duration_ms }) => duration_ms))
  }))
})
