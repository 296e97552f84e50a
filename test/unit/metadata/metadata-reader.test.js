// The reader on real encoder output, and its contract with the importer.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { create_metadata_reader } from '#app/metadata/metadata-reader.js'
import { ServiceError } from '#app/services.js'
import { create_seeded_random } from '#dev/seeded-random.js'
import { build_id3v2, build_text_frame } from '#test/support/audio/id3.js'
import {
  assert_import_error, assert_within, load_audio_fixture, read_virtual_file, repeat_zeros
} from '#test/support/audio/virtual-file.js'
import { TEST_SEED } from '#test/support/property.js'

const FIXTURE_FORMATS = { 'tagged.m4b': 'mp4', 'tagged.mp3': 'mp3', 'tagged.flac': 'flac', 'tagged.aac': 'aac' }
const EXPECTED_TAGS = {
  title: 'Tides/Marées',
  artist: 'Zoë Ash/Ян Ким',
  album: 'The Estuary',
  album_artist: null,
  narrator: null,
  composer: null,
  series: null,
  series_index: null,
  year: 1911,
  description: null,
  track_number: 3,
  disc_number: 2
}

for (const [name, format] of Object.entries(FIXTURE_FORMATS)) {
  test(`reads ${name} as ffmpeg wrote it`, async () => {
    const metadata = await read_virtual_file(load_audio_fixture(name))
    const is_adts = format === 'aac'
    assert.equal(metadata.format, format)
    // ADTS does not record the encoder's delay and padding.
    assert_within(metadata.duration_ms, 3000, is_adts ? 256 : 0)
    assert.equal(metadata.is_duration_estimated, is_adts)
    assert.deepEqual(metadata.tags, EXPECTED_TAGS)
    assert.deepEqual(metadata.chapters, [{ title: 'Ebb', start_ms: 0 }, { title: '満ち潮', start_ms: 1250 }])
    assert.equal(metadata.chapter_kind, 'standard')
    assert.equal(metadata.cover?.toString('latin1', 1, 4), is_adts ? undefined : 'PNG')
  })
}

test('reads fragmented.m4a as ffmpeg wrote it', async () => {
  const { duration_ms, tags } = await read_virtual_file(load_audio_fixture('fragmented.m4a'))
  assert_within(duration_ms, 3000, 256)
  assert.deepEqual(tags, EXPECTED_TAGS)
})

const random = create_seeded_random(TEST_SEED)
const NON_AUDIO_FILES = {
  'an empty file': Buffer.alloc(0),
  'an HTML page': Buffer.from('<!doctype html><title>404</title>'.repeat(100)),
  'a gigabyte of zeros': repeat_zeros(2 ** 30),
  'random bytes': Buffer.alloc(500_000).map(() => random.draw_integer(0, 255)),
  'a tag without audio': build_id3v2({ frames: [build_text_frame('TIT2', 'Title')] })
}

for (const [description, content] of Object.entries(NON_AUDIO_FILES)) {
  test(`rejects ${description} as corrupt_file`, () => assert_import_error(read_virtual_file(content), 'corrupt_file'))
}

test('passes a failed read through, also that of a cover', async () => {
  const bytes = load_audio_fixture('tagged.m4b')
  const error = new ServiceError({ code: 'io_error', message: 'read_range failed' })
  const file_system = { read_range: async ({ offset, length }) => bytes.subarray(offset, offset + length) }
  const read_metadata = () => create_metadata_reader({ file_system }).read_metadata({ path: 'audio', size_bytes: bytes.length })
  const { read_cover } = await read_metadata()
  file_system.read_range = () => Promise.reject(error)
  await assert.rejects(read_metadata(), error)
  await assert.rejects(read_cover(), error)
})
