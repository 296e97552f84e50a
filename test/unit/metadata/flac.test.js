import assert from 'node:assert/strict'
import { test } from 'node:test'

import { build_fake_jpeg, join_bytes } from '#test/support/audio/bytes.js'
import { build_comment_block, build_cue_block, build_flac, build_picture_block, FLAC_FRAME_MS } from '#test/support/audio/flac.js'
import { build_id3v1, build_id3v2, build_text_frame } from '#test/support/audio/id3.js'
import { assert_import_error, create_chapters, read_virtual_file, repeat_zeros } from '#test/support/audio/virtual-file.js'

const read_flac = (options) => read_virtual_file(build_flac(options))

const read_comments = (comments, options) => read_flac({ blocks: [build_comment_block({ comments, ...options })] })

const DURATION_CASES = {
  'an unknown sample count': { frame_count: 3000, sample_count: 0 },
  'an understated sample count': { frame_count: 10, sample_count: 100 },
  'variable block sizes': { frame_count: 10, is_variable: true },
  'frames that do not start at 0': { frame_count: 10, first_index: 500 }
}

for (const [description, options] of Object.entries(DURATION_CASES)) {
  test(`takes the duration from the frames of a stream with ${description}`, async () => {
    assert.equal((await read_flac(options)).duration_ms, options.frame_count * FLAC_FRAME_MS)
  })
}

test('rejects a stream that lacks frames or ends inside one', async () => {
  await assert_import_error(read_flac({ frame_count: 9, sample_count: 40_960 }), 'corrupt_file')
  await assert_import_error(read_virtual_file(build_flac({ sample_count: 1_000_000 }), repeat_zeros(5_000_000)), 'corrupt_file')
  await assert_import_error(read_virtual_file(build_flac({ sample_count: 0 }).subarray(0, -3)), 'corrupt_file')
})

test('accepts ID3 tags and other bytes around the stream, and prefers its own comments', async () => {
  const { format, duration_ms, tags } = await read_virtual_file(
    build_id3v2({ frames: [build_text_frame('TIT2', 'ID3v2'), build_text_frame('TPE1', 'ID3v2')] }),
    build_flac({ blocks: [build_comment_block({ comments: ['title=Vorbis'] })] }),
    build_fake_jpeg(100_000),
    build_id3v1({ album: 'ID3v1' })
  )
  assert.deepEqual([format, duration_ms, tags.title, tags.artist, tags.album], ['flac', 10 * FLAC_FRAME_MS, 'Vorbis', 'ID3v2', 'ID3v1'])
})

test('keeps the comments of a block that claims more than it holds', async () => {
  const { tags } = await read_comments(['NARRATOR=Ann', 'Narrator=Bo', 'ALBUM ARTIST=a=b'], { claimed_count: 2 ** 32 - 1 })
  assert.deepEqual([tags.narrator, tags.album_artist], ['Ann, Bo', 'a=b'])
})

test('reads chapters from comments, a CUESHEET comment or a CUESHEET block', async () => {
  const expected_chapters = [{ title: '', start_ms: 0 }, { title: 'Two', start_ms: 2200 }]
  const comments = ['CHAPTER002=00:00:02.2', 'chapter002name=Two', 'CHAPTER001=00:00:00.000', 'CHAPTER003=soon']
  assert.deepEqual((await read_comments(comments)).chapters, expected_chapters)
  const cue_text = 'TRACK 01 AUDIO\nINDEX 01 00:00:00\nTRACK 02 AUDIO\nTITLE "Two"\nINDEX 01 00:02:15'
  assert.deepEqual((await read_comments([`CUESHEET=${cue_text}`])).chapters, expected_chapters)
  const { chapters } = await read_flac({ blocks: [build_cue_block([[0, 0], [16_000, 0, 1600], [40_960]])] })
  assert.deepEqual(chapters.map(({ start_ms }) => start_ms), [0, 2200])
})

test('rejects more than 10,000 chapter comments', () =>
  assert_import_error(read_comments(create_chapters(10_001).map((_chapter, index) => `CHAPTER${index}=${index}`)), 'limit_exceeded'))

test('reads the front cover from a block or a comment', async () => {
  const image = build_fake_jpeg(500_000)
  const blocks = [build_picture_block({ image: build_fake_jpeg(50), picture_type: 4 }), build_picture_block({ image })]
  const metadata = await read_flac({ blocks })
  assert.ok(metadata.cover.equals(image))
  assert.ok(metadata.read_bytes < 100_000, `${metadata.read_bytes} bytes`)
  const { cover } = await read_comments([`METADATA_BLOCK_PICTURE=${join_bytes(blocks[0].payload).toString('base64')}`])
  assert.deepEqual(cover, build_fake_jpeg(50))
})
