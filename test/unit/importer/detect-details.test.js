import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { detect_details } from '#app/importer/detect-details.js'
import { split_disc_marker } from '#app/importer/file-names.js'
import { author_schema, title_schema } from '#app/library/book-details.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { build_track } from '#test/support/import-tracks.js'
import { assert_property } from '#test/support/property.js'

const get_details = (...tracks) => detect_details({ clock: create_fake_clock(), tracks })

test('split_disc_marker recognizes a marker only as a whole name or at its end', () => {
  for (const [name, base_name, disc_number] of [
    ['CD1', '', 1], ['disk 02', '', 2], ['Emma (Disc 3 of 12)', 'Emma', 3], ['Emma [Pt. 2]', 'Emma', 2], ['Emma-Part01', 'Emma', 1],
    ['Emma_CD_4', 'Emma', 4], ['Emma (Unabridged) - Disc 1/9', 'Emma (Unabridged)', 1], ['Emma (Unabridged, CD 2)', 'Emma (Unabridged)', 2],
    ['三体CD2', '三体', 2], ['Rampart 1', 'Rampart 1', null], ['Départ 2', 'Départ 2', null],
    ['Part 1 of the Story', 'Part 1 of the Story', null],
    ['Catch 22', 'Catch 22', null]
  ]) assert.deepEqual(split_disc_marker(name), { base_name, disc_number }, name)
})

test('the title is the album, else the title tag of a single file, else the directory or file name', () => {
  assert.equal(get_details(build_track('Dir/a.mp3', { album: 'Album', title: 'Tag' })).title, 'Album')
  assert.equal(get_details(build_track('Dir/a.mp3', { album: ' ', title: 'Tag' })).title, 'Tag')
  assert.equal(get_details(build_track('Dir/a.mp3', { title: 'One' }), build_track('Dir/b.mp3', { title: 'Two' })).title, 'Dir')
  assert.equal(get_details(build_track('Dir/CD1/MP3/a.mp3')).title, 'Dir')
  assert.equal(get_details(build_track('Mr. Pim.mp3')).title, 'Mr. Pim')
})

test('a title loses its disc marker only where the tracks differ in it', () => {
  const get_title = (...albums) => get_details(...albums.map((album) => build_track('Dir/a.mp3', { album }))).title
  assert.equal(get_title('Henry IV, Part 1', 'Henry IV, Part 1'), 'Henry IV, Part 1')
  assert.equal(get_title('Emma (Disc 1)', 'Emma (Disc 2)'), 'Emma')
  assert.equal(get_title('Disc 1', 'Disc 2'), 'Dir')
  assert.equal(get_details(build_track('Emma Part 1.mp3'), build_track('Emma Part 2.mp3')).title, 'Emma')
})

test('the album artist and the narrator tag take precedence, and the most frequent value is used', () => {
  const tags = { artist: 'Artist', album_artist: 'Author', composer: 'Composer', narrator: 'Narrator', album: 'Emma' }
  const details = get_details(
    build_track('0.mp3', { album: 'Promo', album_artist: 'Shop' }),
    build_track('1.mp3', tags),
    build_track('2.mp3', tags)
  )
  assert.deepEqual([details.title, details.author, details.narrator], ['Emma', 'Author', 'Narrator'])
  const fallback_details = get_details(build_track('1.mp3', { artist: 'Artist', composer: 'Composer' }))
  assert.deepEqual([fallback_details.author, fallback_details.narrator], ['Artist', 'Composer'])
})

test('a tag outside the input limits is truncated or dropped', () => {
  const details = get_details(build_track('a.mp3', {
    album: '𠮷'.repeat(300),
    year: 2028,
    series_index: 1000,
    description: 'x'.repeat(20_000)
  }))
  assert.deepEqual([details.title, details.year, details.seriesIndex, details.description.length], ['𠮷'.repeat(200), null, null, 10_000])
  const valid_details = get_details(build_track('a.mp3', { year: 2027, series: 'Saga', series_index: 0 }))
  assert.deepEqual([valid_details.year, valid_details.series, valid_details.seriesIndex], [2027, 'Saga', 0])
})

test('any tags and names give a valid title and author', () => {
  const text = fc.string({ unit: 'binary', maxLength: 600, size: 'max' })
  assert_property(fc.property(text, fc.option(text), fc.option(text), (path, album, artist) => {
    const { title, author } = get_details(build_track(`${path}.mp3`, { album, artist }))
    assert.deepEqual([title_schema.parse(title), author_schema.parse(author)], [title, author])
  }))
})
