// Builders of MP4 files. Every time scale is 1000, and an audio sample lasts one second.

import { encode_uint, encode_uints, join_bytes } from './bytes.js'
import { repeat_zeros } from './virtual-file.js'

export const build_box = (type, ...content) => {
  const payload = join_bytes(content)
  return join_bytes(encode_uint(payload.length + 8), type, payload)
}

const MEDIA_HEADER = encode_uints(0, 0, 0, 1000, 0)
const FILE_TYPE_BOX = build_box('ftyp', 'M4B ', encode_uint(0))

const build_table = (type, entries) => build_box(type, encode_uints(0, entries.length, entries))

/** `data_type` is 0 for binary, 1 for UTF-8, 2 for UTF-16 and 21 for an integer. */
export const build_item = ({ type = '----', name, value, data_type = 1 }) => build_box(
  type,
  name ? [build_box('mean', encode_uint(0), 'com.apple.iTunes'), build_box('name', encode_uint(0), name)] : [],
  build_box('data', encode_uints(data_type, 0), Buffer.from(value))
)

export const build_meta_box = ({ items, keys, has_version = true }) => build_box(
  'meta',
  has_version ? encode_uint(0) : [],
  build_box('hdlr', encode_uints(0, 0), keys ? 'mdta' : 'mdir'),
  keys ? build_box('keys', encode_uints(0, keys.length), keys.map((key) => build_box('mdta', key))) : [],
  build_box('ilst', items)
)

export const build_nero_box = (chapters) => build_box('chpl', 1, encode_uints(0, chapters.length),
  chapters.map(({ title, start_ms }) => [encode_uint(start_ms * 10_000, 8), Buffer.byteLength(title), Buffer.from(title)]))

// All samples of the track are in one chunk.
const build_track = ({ id, handler_type, entry_type, time_runs = [], sizes = [], chunk_offset = 0, boxes = [] }) => build_box(
  'trak',
  build_box('tkhd', encode_uints(0, 0, 0, id)),
  boxes,
  build_box('mdia', build_box('mdhd', MEDIA_HEADER), build_box('hdlr', encode_uints(0, 0), handler_type), build_box('minf', build_box(
    'stbl',
    build_box('stsd', encode_uints(0, 1), build_box(entry_type, Buffer.alloc(28))),
    build_table('stts', time_runs),
    build_table('stsc', [[1, sizes.length, 1]]),
    build_box('stsz', encode_uints(0, 0, sizes.length, sizes)),
    chunk_offset < 2 ** 32 ? build_table('stco', [chunk_offset]) : build_box('co64', encode_uints(0, 1), encode_uint(chunk_offset, 8))
  )))
)

const build_movie_box = (...boxes) => build_box('moov', build_box('mvhd', MEDIA_HEADER), boxes)

/**
 * Returns the parts of a virtual file in which the audio comes first, then the samples of `chapters`, then moov.
 * Each of `edits` is `[duration, media time]`.
 */
export const build_mp4 = ({
  sample_count = 60, sample_bytes = 10, entry_type = 'mp4a', chapters = [],
  encode_title = (title) => Buffer.from(title), edits, user_boxes = []
}) => {
  const audio_offset = FILE_TYPE_BOX.length + 16
  const audio = repeat_zeros(sample_count * sample_bytes)
  const text_samples = chapters.map(({ title }) =>
    join_bytes(encode_uint(encode_title(title).length, 2), encode_title(title), build_box('encd')))
  const text = join_bytes(text_samples)
  const audio_track = build_track({
    id: 1,
    handler_type: 'soun',
    entry_type,
    time_runs: [[sample_count, 1000]],
    sizes: Array(sample_count).fill(sample_bytes),
    chunk_offset: audio_offset,
    boxes: [
      build_box('tref', build_box('chap', encode_uints(3, 2))),
      edits ? build_box('edts', build_table('elst', edits.map((edit) => [edit, 0x10000]))) : []
    ]
  })
  const text_track = build_track({
    id: 2,
    handler_type: 'text',
    entry_type: 'text',
    time_runs: chapters.map(({ start_ms }, index) => [1, (chapters[index + 1]?.start_ms ?? sample_count * 1000) - start_ms]),
    sizes: text_samples.map((sample) => sample.length),
    chunk_offset: audio_offset + audio.length
  })
  const image_track = build_track({ id: 3, handler_type: 'vide', entry_type: 'jpeg' })
  const data_header = join_bytes(encode_uint(1), 'mdat', encode_uint(16 + audio.length + text.length, 8))
  return [FILE_TYPE_BOX, data_header, audio, text, build_movie_box(audio_track, image_track, text_track, build_box('udta', user_boxes))]
}

/** Returns a fragment of two samples. Their duration comes from `sample_durations`, else `default_duration`, else the track's 1000. */
export const build_fragment = ({ start_time, default_duration, sample_durations, data_bytes = 100 }) => [
  build_box('moof', build_box('mfhd', encode_uints(0, 1)), build_box(
    'traf',
    build_box('tfhd', default_duration ? encode_uints(0x8, 1, default_duration) : encode_uints(0, 1)),
    start_time === undefined ? [] : build_box('tfdt', encode_uints(0, start_time)),
    build_box('trun', sample_durations ? encode_uints(0x301, 2, 0, sample_durations.map((duration) => [duration, 50])) : encode_uints(0, 2))
  )),
  join_bytes(encode_uint(8 + data_bytes), 'mdat'),
  repeat_zeros(data_bytes)
]

export const build_fragmented_mp4 = (fragments) => [
  FILE_TYPE_BOX,
  build_movie_box(
    build_track({ id: 1, handler_type: 'soun', entry_type: 'mp4a' }),
    build_box('mvex', build_box('trex', encode_uints(0, 1, 1, 1000, 0, 0)))
  ),
  ...fragments.flat()
]
