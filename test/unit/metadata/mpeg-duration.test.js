import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { sum_by } from '#app/common/collections.js'
import { create_seeded_random } from '#dev/seeded-random.js'
import { build_fake_jpeg, join_bytes } from '#test/support/audio/bytes.js'
import { build_id3v1, build_id3v2, build_picture_frame } from '#test/support/audio/id3.js'
import {
  ADTS_FRAME_MS, BITRATES_KBPS, build_adts_frame, build_mp3_frames, build_vbri_frame, build_xing_frame, MP3_FRAME_MS
} from '#test/support/audio/mpeg.js'
import { assert_within, read_virtual_file, repeat_bytes, repeat_zeros } from '#test/support/audio/virtual-file.js'
import { assert_property } from '#test/support/property.js'
import { build_silent_mp3 } from '#test/support/silent-mp3.js'

// A multiple of 49, the period of the padding pattern at 44.1 kHz, so that the frames can be repeated.
const FRAME_COUNT = 490
const DURATION_MS = 12_800
const CONSTANT_FRAMES = build_mp3_frames({ frame_count: FRAME_COUNT })
const VARIABLE_FRAMES = build_mp3_frames({ frame_count: FRAME_COUNT, get_bitrate_kbps: (index) => index < 400 ? 32 : 320 })
const HEADER_FIELDS = { frame_count: FRAME_COUNT, size_bytes: VARIABLE_FRAMES.length }

const read_duration = async (...parts) => {
  const { duration_ms, is_duration_estimated } = await read_virtual_file(...parts)
  return [duration_ms, is_duration_estimated]
}

test('uses an accurate Xing or VBRI header, less the encoder delay and padding', async () => {
  assert.deepEqual(await read_duration(build_vbri_frame(HEADER_FIELDS), VARIABLE_FRAMES), [DURATION_MS, false])
  const xing_frame = build_xing_frame({ ...HEADER_FIELDS, gapless: [576, 1629] })
  assert.deepEqual(await read_duration(xing_frame, VARIABLE_FRAMES), [DURATION_MS - 50, false])
})

test('ignores a header that overstates or understates the length', async () => {
  for (const [frame_factor, size_factor] of [[100, 100], [0.5, 0.5], [1000, 1], [0, 1], [3, 0]]) {
    const header = build_xing_frame({ frame_count: FRAME_COUNT * frame_factor, size_bytes: VARIABLE_FRAMES.length * size_factor })
    assert.deepEqual(await read_duration(header, VARIABLE_FRAMES), [DURATION_MS, true])
  }
})

test('counts the frames of a short file without a header', async () => {
  assert.deepEqual(await read_duration(CONSTANT_FRAMES), [DURATION_MS, false])
  assert.deepEqual(await read_duration(VARIABLE_FRAMES), [DURATION_MS, true])
  assert.deepEqual(await read_duration(Buffer.from(build_silent_mp3(7200))), [7200, false])
})

test('skips other data before, between and after the frames', async () => {
  const parts = [build_fake_jpeg(100_000), CONSTANT_FRAMES, build_fake_jpeg(5000), CONSTANT_FRAMES, build_fake_jpeg(70_000)]
  const [duration_ms] = await read_duration(parts)
  assert.equal(duration_ms, 2 * DURATION_MS)
})

test('finds where the audio of an incomplete download ends', () => assert_property(fc.asyncProperty(
  fc.integer({ min: 1, max: 200 }),
  fc.integer({ min: 2000, max: 100_000_000 }),
  async (repeat_count, zero_count) => {
    const audio = repeat_bytes(CONSTANT_FRAMES, repeat_count)
    const size_bytes = audio.length + zero_count
    const header = build_xing_frame({ frame_count: FRAME_COUNT * size_bytes / CONSTANT_FRAMES.length, size_bytes })
    assert.deepEqual(await read_duration(header, audio, repeat_zeros(zero_count), build_id3v1({})), [repeat_count * DURATION_MS, false])
  }
), { run_count: 30 }))

test('computes a constant bitrate exactly in a few reads, past 4 GiB, with or without padding', async () => {
  for (const frames of [CONSTANT_FRAMES, build_mp3_frames({ frame_count: FRAME_COUNT, is_padded: false })]) {
    const metadata = await read_virtual_file(repeat_bytes(frames, 25_000))
    assert.deepEqual([metadata.duration_ms, metadata.is_duration_estimated], [25_000 * DURATION_MS, false])
    assert.ok(metadata.read_count <= 10, `${metadata.read_count} reads`)
  }
})

test('does not count the covers of concatenated files as audio', async () => {
  const tag = build_id3v2({ frames: [build_picture_frame({ image: build_fake_jpeg(30_000) })] })
  const header = build_xing_frame({ frame_count: FRAME_COUNT, size_bytes: CONSTANT_FRAMES.length })
  const [duration_ms] = await read_duration(repeat_bytes(join_bytes(tag, header, CONSTANT_FRAMES), 40))
  assert_within(duration_ms, 40 * DURATION_MS, 40 * MP3_FRAME_MS)
})

test('estimates a long variable bitrate within 2% from a bounded sample', () => assert_property(fc.asyncProperty(fc.nat(), async (seed) => {
  const random = create_seeded_random(seed)
  const frames = BITRATES_KBPS.map((bitrate_kbps) => build_mp3_frames({ frame_count: 1, get_bitrate_kbps: () => bitrate_kbps }))
  // Each section has its own typical bitrate, as chapters from different recording sessions do.
  const sections = Array.from({ length: 20 }, () => {
    const max_index = random.draw_integer(4, 10)
    const pattern = Buffer.concat(Array.from({ length: 500 }, () => frames[random.draw_integer(0, max_index)]))
    return { pattern, repeat_count: random.draw_integer(50, 250) }
  })
  const expected_ms = sum_by(sections, ({ repeat_count }) => repeat_count * 500 * MP3_FRAME_MS)
  const metadata = await read_virtual_file(sections.map(({ pattern, repeat_count }) => repeat_bytes(pattern, repeat_count)))
  assert_within(metadata.duration_ms, expected_ms, 0.02 * expected_ms)
  assert.equal(metadata.is_duration_estimated, true)
  assert.ok(metadata.read_count < 330 && metadata.read_bytes < 11_300_000, `${metadata.read_count} reads, ${metadata.read_bytes} bytes`)
}), { run_count: 10 }))

test('scans a chapter-length variable-bitrate file exactly, in a few reads', async () => {
  const { duration_ms, read_count } = await read_virtual_file(repeat_bytes(VARIABLE_FRAMES, 50))
  assert.equal(duration_ms, 50 * DURATION_MS)
  assert.ok(read_count <= 16, `${read_count} reads`)
})

test('estimates within 2% when a short first section has a much lower bitrate', async () => {
  const low_bitrate_frames = build_mp3_frames({ frame_count: FRAME_COUNT, get_bitrate_kbps: () => 32 })
  for (const repeat_count of [3, 10, 20, 40, 80]) {
    const [duration_ms] = await read_duration(repeat_bytes(low_bitrate_frames, repeat_count), repeat_bytes(CONSTANT_FRAMES, 1000))
    const expected_ms = (repeat_count + 1000) * DURATION_MS
    assert_within(duration_ms, expected_ms, 0.02 * expected_ms)
  }
})

test('counts ADTS frames, including those with several blocks', async () => {
  const metadata = await read_virtual_file(
    repeat_bytes(build_adts_frame({ size_bytes: 13 }), 441),
    repeat_bytes(build_adts_frame({ size_bytes: 3000, block_count: 4 }), 441)
  )
  assert.deepEqual([metadata.format, metadata.duration_ms], ['aac', 5 * 10_240])
})

test('a long ADTS estimate includes the silence at its start', async () => {
  const [duration_ms] = await read_duration(
    repeat_bytes(build_adts_frame({ size_bytes: 11 }), 5000),
    repeat_bytes(build_adts_frame({ size_bytes: 371 }), 50_000)
  )
  assert_within(duration_ms, 55_000 * ADTS_FRAME_MS, 0.005 * 55_000 * ADTS_FRAME_MS)
})
