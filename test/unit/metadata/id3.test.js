import assert from 'node:assert/strict'
import { test } from 'node:test'
import { deflateSync } from 'node:zlib'

import { parseBuffer } from 'music-metadata'

import { build_fake_jpeg, encode_uint, encode_uints, encode_utf16be, join_bytes } from '#test/support/audio/bytes.js'
import {
  apply_unsynchronization, build_ape_tag, build_chapter_frame, build_frame, build_id3v1, build_id3v2, build_picture_frame, build_text_frame
} from '#test/support/audio/id3.js'
import { build_mp3_frames } from '#test/support/audio/mpeg.js'
import { assert_import_error, create_chapters, read_virtual_file } from '#test/support/audio/virtual-file.js'

const AUDIO = build_mp3_frames({ frame_count: 49 })
const AUDIO_DURATION_MS = 1280
const IMAGE = build_fake_jpeg(300)
const TITLE_CONTENT = join_bytes(0, 'L\'Haÿ')
const PICTURE_CONTENT = join_bytes(0, 'image/jpeg\0', 3, '\0', IMAGE)

const read_tag = (tag) => read_virtual_file(build_id3v2(tag), AUDIO)

// The picture comes first, so the title is found only if the picture's size is read correctly.
const build_frames = ({ encode_content = (content) => content, ...options }) => [
  build_frame({ id: 'APIC', content: encode_content(PICTURE_CONTENT), ...options }),
  build_frame({ id: 'TIT2', content: encode_content(TITLE_CONTENT), ...options }),
  Buffer.alloc(500)
]

const compress_content = (content) => [encode_uint(content.length), deflateSync(content)]

const TAG_VARIANTS = {
  'ID3v2.2': {
    version: 2,
    frames: [
      build_frame({ version: 2, id: 'PIC', content: [0, 'JPG', 3, 0, IMAGE] }),
      build_frame({ version: 2, id: 'TT2', content: TITLE_CONTENT })
    ]
  },
  'ID3v2.3 with an extended header': { version: 3, flags: 0x40, frames: [encode_uint(10), Buffer.alloc(10), build_frames({ version: 3 })] },
  'ID3v2.3 with only the flag of an extended header': { version: 3, flags: 0x40, frames: build_frames({ version: 3 }) },
  'unsynchronized ID3v2.3': { version: 3, flags: 0x80, frames: apply_unsynchronization(join_bytes(build_frames({ version: 3 }))) },
  'compressed ID3v2.3': { version: 3, frames: build_frames({ version: 3, flags: 0x80, encode_content: compress_content }) },
  'ID3v2.4 with an extended header and a footer': { flags: 0x50, frames: [encode_uint(6), 1, 0, build_frames({})] },
  'ID3v2.4 with sizes that are not syncsafe': { frames: build_frames({ is_size_syncsafe: false }) },
  'unsynchronized ID3v2.4': { frames: build_frames({ flags: 0x02, encode_content: apply_unsynchronization }) },
  'compressed ID3v2.4': { frames: build_frames({ flags: 0x09, encode_content: compress_content }) },
  'grouped ID3v2.4': { frames: build_frames({ flags: 0x40, encode_content: (content) => [0x80, content] }) }
}

for (const [description, tag] of Object.entries(TAG_VARIANTS)) {
  test(`reads the title and the cover of ${description}`, async () => {
    const { tags, cover, duration_ms } = await read_tag(tag)
    assert.deepEqual([tags.title, cover, duration_ms], ['L\'Haÿ', IMAGE, AUDIO_DURATION_MS])
  })
}

test('decodes each declared text encoding', async () => {
  const title = 'Zoë’s'
  const contents = [
    [0, 'Zo\xeb\x92s\0'],
    [1, Buffer.from(`\ufeff${title}\0`, 'utf16le')],
    [1, encode_utf16be(`\ufeff${title}`), 0],
    [2, encode_utf16be(title)],
    [3, Buffer.from(title.normalize('NFD'))]
  ]
  for (const content of contents) {
    const title_frame = build_frame({ id: 'TIT2', content })
    const { tags, chapters } = await read_tag({ frames: [title_frame, build_chapter_frame({ start_ms: 0, leading_frames: title_frame })] })
    assert.deepEqual([tags.title, chapters[0].title], [title, title])
  }
})

test('reads audiobook tags, joins several names and ignores private comments', async () => {
  const texts = [
    ['TPE1', 'Ann\0Bo'], ['TPE2', 'Author'], ['TXXX', 'narrator\0Cy'], ['TCOM', 'Di'], ['MVNM', 'Saga'], ['MVIN', '4/9'], ['TYER', '0000'],
    ['COMM', 'engiTunNORM\0 00000A2F'], ['COMM', 'eng\0A tale.'], ['TRCK', '007/120'], ['TPOS', 'B']
  ]
  const { tags } = await read_tag({ frames: texts.map(([id, text]) => build_text_frame(id, text)) })
  assert.deepEqual(Object.values(tags), [null, 'Ann, Bo', null, 'Author', 'Cy', 'Di', 'Saga', 4, null, 'A tale.', 7, null])
})

test('takes each field from ID3v2, else APEv2, else ID3v1, and counts none of them as audio', async () => {
  const { tags, cover, duration_ms } = await read_virtual_file(
    build_id3v2({ frames: [build_text_frame('TIT2', 'ID3v2')] }),
    AUDIO,
    build_ape_tag({ Title: 'APE', Artist: 'APE', 'Cover Art (Front)': join_bytes('cover.jpg\0', IMAGE), Preview: AUDIO }),
    join_bytes('LYRICSBEGIN', '000011LYRICS200'),
    build_id3v1({ title: 'ID3v1', artist: 'ID3v1', album: 'ID3v1' })
  )
  assert.deepEqual([tags.title, tags.artist, tags.album, cover, duration_ms], ['ID3v2', 'APE', 'ID3v1', IMAGE, AUDIO_DURATION_MS])
})

test('reads stacked and appended ID3v2 tags', async () => {
  const build_tag = (id, flags) => build_id3v2({ flags, frames: [build_text_frame(id, id)] })
  const { tags } = await read_virtual_file(build_tag('TIT2'), build_tag('TPE1'), AUDIO, build_tag('TALB', 0x10))
  assert.deepEqual([tags.title, tags.artist, tags.album], ['TIT2', 'TPE1', 'TALB'])
})

test('reads the front cover only on request, and skips one over 32 MB', async () => {
  const image = build_fake_jpeg(1_000_000)
  const metadata = await read_tag({ frames: [build_picture_frame({ image: IMAGE, picture_type: 4 }), build_picture_frame({ image })] })
  assert.ok(metadata.cover.equals(image))
  assert.ok(metadata.read_bytes < 150_000, `${metadata.read_bytes} bytes`)
  const frames = [build_picture_frame({ image: build_fake_jpeg(33 * 2 ** 20) }), build_text_frame('TIT2', 'Title')]
  const { read_cover, tags } = await read_tag({ frames })
  assert.deepEqual([read_cover, tags.title], [null, 'Title'])
})

test('sorts CHAP frames, finds a title after an image and drops a malformed frame', async () => {
  const frames = [
    build_chapter_frame({ title: 'Last', start_ms: 900, leading_frames: build_picture_frame({ image: build_fake_jpeg(50_000) }) }),
    build_frame({ id: 'CHAP', content: 'short\0' }),
    build_frame({ id: 'CTOC', content: ['toc\0', encode_uints(0)] }),
    build_chapter_frame({ start_ms: 20 })
  ]
  assert.deepEqual((await read_tag({ frames })).chapters, [{ title: '', start_ms: 20 }, { title: 'Last', start_ms: 900 }])
})

test('rejects more than 10,000 CHAP frames', () =>
  assert_import_error(read_tag({ frames: create_chapters(10_001).map(build_chapter_frame) }), 'limit_exceeded'))

test('reads OverDrive markers', async () => {
  const xml = `<Markers>
    <Marker><Name> Rope &amp; Tar &#8211; &#x31; </Name><Time>0:00.000</Time></Marker>
    <Marker><Time>75:02.5</Time><Name>Either/Or</Name></Marker>
    <Marker><Name>No time</Name></Marker>
    <Marker><Name/><Time>2:00:01.250</Time></Marker>
  </Markers>`
  const metadata = await read_tag({ version: 3, frames: [build_text_frame('TXXX', `OverDrive MediaMarkers\0${xml}`, { version: 3 })] })
  assert.equal(metadata.chapter_kind, 'overdrive')
  assert.deepEqual(metadata.chapters, [
    { title: 'Rope & Tar – 1', start_ms: 0 }, { title: 'Either/Or', start_ms: 4_502_500 }, { title: '', start_ms: 7_201_250 }
  ])
})

test('reads every value of a tag, while the list that music-metadata searches for duplicates stays bounded', async () => {
  const names = Array.from({ length: 1000 }, (_value, index) => `Name ${index}`)
  const tag = { frames: [build_text_frame('TCOM', names.join('\0'))] }
  assert.equal((await read_tag(tag)).tags.composer, names.join(', '))
  assert.equal((await parseBuffer(build_id3v2(tag), { path: 'tag.mp3' })).common.composer.length, 100)
})
