import assert from 'node:assert/strict'
import { test } from 'node:test'

import { build_fake_jpeg, encode_uint, encode_uints, encode_utf16be } from '#test/support/audio/bytes.js'
import {
  build_box, build_fragment, build_fragmented_mp4, build_item, build_meta_box, build_mp4, build_nero_box
} from '#test/support/audio/mp4.js'
import { assert_import_error, create_chapters, load_audio_fixture, read_virtual_file } from '#test/support/audio/virtual-file.js'

const read_mp4 = (options) => read_virtual_file(build_mp4(options))

const read_items = (items, options) => read_mp4({ user_boxes: [build_meta_box({ items, ...options })] })

test('reads chapters and tags past 4 GiB in a few small reads', async () => {
  const chapters = create_chapters(300, 60_000)
  const user_boxes = [build_meta_box({ items: [build_item({ type: '©nam', value: 'Long' })] })]
  const metadata = await read_mp4({ sample_count: 20_000, sample_bytes: 300_000, chapters, user_boxes })
  assert.equal(metadata.duration_ms, 20_000_000)
  assert.deepEqual(metadata.chapters, chapters)
  assert.equal(metadata.tags.title, 'Long')
  assert.ok(metadata.read_count <= 10 && metadata.read_bytes < 300_000, `${metadata.read_count} reads of ${metadata.read_bytes} bytes`)
})

test('an edit list shortens the duration but never extends it', async () => {
  assert.equal((await read_mp4({ edits: [[5000, 0xffffffff], [42_500, 1000]] })).duration_ms, 42_500)
  assert.equal((await read_mp4({ edits: [[90_000, 0]] })).duration_ms, 60_000)
  assert.equal((await read_mp4({ edits: [[0, 0]] })).duration_ms, 60_000)
})

test('uses the Nero list only without a QuickTime chapter track', async () => {
  const nero_chapters = [{ title: 'Début', start_ms: 55 }, { title: '', start_ms: 4000 }]
  const user_boxes = [build_nero_box(nero_chapters)]
  assert.deepEqual((await read_mp4({ user_boxes })).chapters, nero_chapters)
  assert.deepEqual((await read_mp4({ user_boxes, chapters: create_chapters(3) })).chapters, create_chapters(3))
})

test('decodes UTF-16 chapter titles', async () => {
  const chapters = [{ title: 'Глава 𠮷', start_ms: 0 }]
  assert.deepEqual((await read_mp4({ chapters, encode_title: (title) => encode_utf16be(`\ufeff${title}`) })).chapters, chapters)
})

test('accepts 10,000 chapters and rejects more', async () => {
  assert.equal((await read_mp4({ chapters: create_chapters(10_000, 1) })).chapters.length, 10_000)
  await assert_import_error(read_mp4({ chapters: create_chapters(10_001, 1) }), 'limit_exceeded')
  await assert_import_error(read_mp4({ user_boxes: [build_nero_box(create_chapters(10_001, 1))] }), 'limit_exceeded')
})

for (const entry_type of ['enca', 'drms', 'aavd']) {
  test(`rejects the ${entry_type} sample entry as drm_protected`, () => assert_import_error(read_mp4({ entry_type }), 'drm_protected'))
}

test('rejects a file without samples or without a supported codec', async () => {
  await assert_import_error(read_mp4({ sample_count: 0 }), 'corrupt_file')
  await assert_import_error(read_mp4({ entry_type: 'wma ' }), 'corrupt_file')
})

test('ignores bytes after the last box', async () => {
  for (const bytes of ['tagged.m4b', 'fragmented.m4a'].map(load_audio_fixture)) {
    const { duration_ms } = await read_virtual_file(bytes)
    assert.equal((await read_virtual_file(bytes, Buffer.from('TAG and other trailing bytes'))).duration_ms, duration_ms)
  }
})

test('reads audiobook tags, with or without a version in the meta box', async () => {
  const items = [
    build_item({ type: '©nam', value: encode_utf16be('夢十夜'), data_type: 2 }),
    build_item({ type: '©ART', value: ' Rene\u0301e ' }),
    build_item({ type: '©alb', value: '' }),
    build_item({ type: 'aART', value: 'Author' }),
    build_item({ type: '©nrt', value: 'Narrator' }),
    build_item({ type: '©wrt', value: 'Composer' }),
    build_item({ name: 'Series', value: 'Saga' }),
    build_item({ name: 'SERIES-PART', value: '2.5' }),
    build_item({ type: '©day', value: '2004-05-06T07:00:00Z' }),
    build_item({ type: 'desc', value: 'Short' }),
    build_item({ type: 'ldes', value: 'Long' }),
    build_item({ type: 'trkn', value: encode_uints(300, 0), data_type: 0 }),
    build_item({ type: 'disk', value: encode_uints(2, 0), data_type: 0 })
  ]
  const expected_values = ['夢十夜', 'Renée', null, 'Author', 'Narrator', 'Composer', 'Saga', 2.5, 2004, 'Long', 300, 2]
  for (const has_version of [true, false]) assert.deepEqual(Object.values((await read_items(items, { has_version })).tags), expected_values)
})

test('reads items that a keys box names', async () => {
  const items = [build_item({ type: encode_uint(2), value: 'Title' }), build_item({ type: encode_uint(1), value: 'Author' })]
  const { tags } = await read_items(items, { keys: ['album_artist', 'title'] })
  assert.deepEqual([tags.title, tags.album_artist], ['Title', 'Author'])
})

test('a malformed item does not discard the others', async () => {
  const { tags } = await read_items([
    build_item({ type: 'trkn', value: [1], data_type: 0 }),
    build_box('©ART', encode_uint(5000), 'data', Buffer.alloc(20)),
    build_item({ type: '©nam', value: 'Title' })
  ])
  assert.deepEqual([tags.title, tags.artist, tags.track_number], ['Title', null, null])
})

test('reads a cover only on request, whatever its data type, and skips one over 32 MB', async () => {
  const image = build_fake_jpeg(1_000_000)
  const metadata = await read_items([build_item({ type: 'covr', value: image, data_type: 0 })])
  assert.ok(metadata.cover.equals(image))
  assert.ok(metadata.read_bytes < 100_000)
  assert.equal((await read_items([build_item({ type: 'covr', value: build_fake_jpeg(33 * 2 ** 20), data_type: 13 })])).read_cover, null)
})

test('sums fragments that have no start times', async () => {
  const fragments = [build_fragment({}), build_fragment({ default_duration: 250 }), build_fragment({ sample_durations: [30, 7] })]
  assert.equal((await read_virtual_file(build_fragmented_mp4(fragments))).duration_ms, 2537)
})

test('reads only the first and last of many fragments that have start times', async () => {
  const fragments = Array.from({ length: 1000 }, (_value, index) => build_fragment({ start_time: 7000 + index * 2000, data_bytes: 50_000 }))
  const metadata = await read_virtual_file(build_fragmented_mp4(fragments))
  assert.equal(metadata.duration_ms, 2_000_000)
  assert.ok(metadata.read_count <= 5, `${metadata.read_count} reads`)
})

test('rejects a fragmented file that ends inside a fragment or has none', async () => {
  const parts = build_fragmented_mp4([build_fragment({ start_time: 0 }), build_fragment({ start_time: 2000 })])
  for (const removed_count of [1, 2, 6]) await assert_import_error(read_virtual_file(parts.slice(0, -removed_count)), 'corrupt_file')
})
