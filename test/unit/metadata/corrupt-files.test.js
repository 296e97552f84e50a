// Property tests on truncated and mutated files. The reader returns valid metadata or an ImportError, within bounded work.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { ImportError } from '#app/metadata/import-error.js'
import { build_fake_jpeg, join_bytes } from '#test/support/audio/bytes.js'
import { build_comment_block, build_cue_block, build_flac } from '#test/support/audio/flac.js'
import { build_ape_tag, build_chapter_frame, build_id3v2, build_picture_frame, build_text_frame } from '#test/support/audio/id3.js'
import { build_mp3_frames } from '#test/support/audio/mpeg.js'
import {
  assert_import_error, create_chapters, load_audio_fixture, open_virtual_file, read_virtual_file
} from '#test/support/audio/virtual-file.js'
import { assert_property } from '#test/support/property.js'

const FILES = {
  ...Object.fromEntries(['tagged.m4b', 'fragmented.m4a', 'tagged.mp3', 'tagged.aac', 'tagged.flac']
    .map((name) => [name, load_audio_fixture(name)])),
  'an MP3 with ID3v2.4 and APEv2': join_bytes(
    build_id3v2({
      frames: [
        build_text_frame('TXXX', 'a\0b'),
        build_picture_frame({ image: build_fake_jpeg(200) }),
        create_chapters(3).map(build_chapter_frame)
      ]
    }),
    build_mp3_frames({ frame_count: 6, get_bitrate_kbps: () => 32 }),
    build_ape_tag({ Title: 'Title', 'Cover Art (Front)': join_bytes('\0', build_fake_jpeg(40)) })
  ),
  'a FLAC with a CUESHEET block': build_flac({
    blocks: [build_comment_block({ comments: ['TITLE=a'] }), build_cue_block([[0, 0, 5], [9000]])]
  })
}
// Every file is smaller than one cached block, and the cover takes a read of its own.
const MAX_READ_COUNT = 2
// Below the sizes that LARGE_VALUES claim.
const MAX_ALLOCATED_BYTES = 12 * 2 ** 20
const LARGE_VALUES = [0x00ffffff, 0x7f7f7f7f, 0x7fffffff, 0x80000000, 0xffffffff]

// Sizes and counts are mostly zero bytes, so half of the mutations go to the offsets of those.
const create_mutation_arbitrary = (bytes) => fc.record({
  offset: fc.oneof(fc.nat(bytes.length - 1), fc.constantFrom(...[...bytes.keys()].filter((offset) => bytes[offset] === 0))),
  value: fc.oneof(fc.constantFrom(0, 1, 8, ...LARGE_VALUES), fc.integer({ min: 0, max: 0xffffffff })),
  length: fc.constantFrom(1, 4)
})

const apply_mutations = ({ bytes, mutations }) => {
  const mutated_bytes = Buffer.from(bytes)
  for (const { offset, value, length } of mutations) {
    mutated_bytes.writeUIntBE(value % 256 ** length, Math.min(offset, bytes.length - length), length)
  }
  return mutated_bytes
}

const assert_valid_metadata = async ({ duration_ms, tags, chapters, read_cover }) => {
  assert.ok(Number.isSafeInteger(duration_ms) && duration_ms > 0)
  assert.ok(Object.values(tags).every((value) => value === null || Number.isFinite(value) || (value !== '' && value === value.trim())))
  chapters.forEach(({ title, start_ms }, index) => {
    assert.ok(typeof title === 'string' && Number.isSafeInteger(start_ms) && start_ms >= (chapters[index - 1]?.start_ms ?? 0))
  })
  const cover = await read_cover?.() ?? null
  assert.ok(cover === null || cover instanceof Uint8Array)
}

for (const [name, bytes] of Object.entries(FILES)) {
  test(`any mutation of ${name} gives valid metadata or an ImportError`, () => assert_property(fc.asyncProperty(
    fc.array(create_mutation_arbitrary(bytes), { maxLength: 8 }),
    fc.oneof(fc.constant(bytes.length), fc.constant(bytes.length), fc.nat(bytes.length)),
    async (mutations, size_bytes) => {
      const { read_metadata, usage } = open_virtual_file(apply_mutations({ bytes, mutations }).subarray(0, size_bytes))
      const initial_bytes = process.memoryUsage().arrayBuffers
      await read_metadata().then(assert_valid_metadata, (error) => assert.ok(error instanceof ImportError, error))
      assert.ok(usage.read_count <= MAX_READ_COUNT, `${usage.read_count} reads`)
      assert.ok(process.memoryUsage().arrayBuffers - initial_bytes < MAX_ALLOCATED_BYTES)
    }
  ), { run_count: 400 }))
}

for (const name of ['tagged.m4b', 'tagged.flac']) {
  test(`any truncation of ${name} is corrupt_file`, () => assert_property(fc.asyncProperty(
    fc.nat(FILES[name].length - 1),
    (size_bytes) => assert_import_error(read_virtual_file(FILES[name].subarray(0, size_bytes)), 'corrupt_file')
  )))
}

test('a truncated MP3 has the duration of what remains', () => assert_property(fc.asyncProperty(
  fc.integer({ min: 500, max: 2500 }),
  async (removed_bytes) => {
    // At 8 kbit/s a byte lasts 1 ms. The first 128 bytes removed are ID3v1, and the encoder added 168 ms.
    const { duration_ms } = await read_virtual_file(FILES['tagged.mp3'].subarray(0, -removed_bytes))
    assert.ok(Math.abs(duration_ms - (3168 + 128 - removed_bytes)) <= 72, `duration_ms is ${duration_ms}`)
  }
)))
