// The duration, tags, cover and chapters of an MP4 file (M4A, M4B).

import { create_corrupt_error, ignore_corruption, ImportError } from '#app/metadata/import-error.js'

import { get_box_type, index_boxes, list_boxes } from './boxes.js'
import { read_mp4_chapters } from './chapters.js'
import { read_fragments_duration } from './fragments.js'
import { read_item_list } from './item-list.js'
import { read_data_end } from './sample-table.js'
import { read_edited_duration_ms, read_media_duration, read_track } from './tracks.js'

// QuickTime files can omit ftyp.
const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'free', 'skip', 'wide']
// Common Encryption, Apple FairPlay and Audible.
const ENCRYPTED_ENTRY_TYPES = ['enca', 'drms', 'aavd']
// The codecs that phones decode: AAC or MP3, Apple Lossless, FLAC, Opus and Dolby Digital.
const PLAYABLE_ENTRY_TYPES = ['mp4a', '.mp3', 'alac', 'fLaC', 'Opus', 'ac-3', 'ec-3']
// Bounds the work on a file that repeats trak, udta or meta; real files have a few of each.
const MAX_SAME_TYPE_COUNT = 32

export const has_mp4_signature = (bytes) => FIRST_BOX_TYPES.includes(get_box_type(bytes))

const filter_boxes = (boxes, type) => boxes.filter((box) => box.type === type).slice(0, MAX_SAME_TYPE_COUNT)

const read_tracks = async ({ reader, movie_boxes }) => {
  const tracks = []
  for (const box of filter_boxes(movie_boxes, 'trak')) tracks.push(await ignore_corruption(read_track({ reader, box })))
  return tracks.filter(Boolean)
}

const select_audio_track = (tracks) => {
  const find_track = (entry_types) => tracks.find((track) => track.sample_entry_types.some((type) => entry_types.includes(type)))
  if (find_track(ENCRYPTED_ENTRY_TYPES)) throw new ImportError({ code: 'drm_protected' })
  const track = find_track(PLAYABLE_ENTRY_TYPES)
  if (!track) throw create_corrupt_error('No audio track has a supported codec')
  return track
}

const read_duration_ms = async ({ reader, track, moov, movie_boxes }) => {
  const [extends_box] = filter_boxes(movie_boxes, 'mvex')
  const [movie_header_box] = filter_boxes(movie_boxes, 'mvhd')
  const fragments_duration = extends_box ? await read_fragments_duration({ reader, offset: moov.end, extends_box, track_id: track.id }) : 0
  const duration_ms = (await read_media_duration({ reader, track }) + fragments_duration) * 1000 / track.time_scale
  if (fragments_duration > 0) return duration_ms
  return Math.min(duration_ms, await ignore_corruption(read_edited_duration_ms({ reader, track, movie_header_box })) || Infinity)
}

const read_sections = async ({ reader, tracks, movie_boxes }) => {
  const user_boxes = []
  for (const parent of filter_boxes(movie_boxes, 'udta')) user_boxes.push(...await list_boxes({ reader, parent }))
  const chapters = await read_mp4_chapters({ reader, tracks, nero_box: filter_boxes(user_boxes, 'chpl')[0] })
  const sections = [{ tag_blocks: [], chapters, cover: null }]
  for (const meta_box of filter_boxes([...user_boxes, ...movie_boxes], 'meta')) {
    sections.push(await ignore_corruption(read_item_list({ reader, meta_box })))
  }
  return sections.filter(Boolean)
}

export const read_mp4 = async ({ reader, start }) => {
  const { moov } = await index_boxes({ reader, parent: { start, end: reader.size_bytes }, last_type: 'moov' })
  if (!moov || moov.is_truncated) throw create_corrupt_error('The moov box is missing or truncated')
  const movie_boxes = await list_boxes({ reader, parent: moov })
  const tracks = await read_tracks({ reader, movie_boxes })
  const track = select_audio_track(tracks)
  const data_end = await read_data_end({ reader, table: track.table })
  if (data_end > reader.size_bytes) throw create_corrupt_error(`Audio data ends at offset ${data_end} of ${reader.size_bytes} bytes`)
  const duration_ms = await read_duration_ms({ reader, track, moov, movie_boxes })
  return { format: 'mp4', duration_ms, is_duration_estimated: false, sections: await read_sections({ reader, tracks, movie_boxes }) }
}
