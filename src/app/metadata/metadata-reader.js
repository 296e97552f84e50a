// Reads the format, duration, tags, chapters and cover of an audio file with a few ranged reads. Content decides the format.

import { sort_by } from '#app/common/collections.js'

import { read_identifier } from './bytes.js'
import { FLAC_SIGNATURE, read_flac } from './flac/read-flac.js'
import { check_chapter_count, create_corrupt_error, ignore_corruption } from './import-error.js'
import { has_mp4_signature, read_mp4 } from './mp4/read-mp4.js'
import { read_mpeg } from './mpeg/read-mpeg.js'
import { list_leading_tags, read_outer_tags } from './outer-tags.js'
import { parse_overdrive_markers } from './overdrive.js'
import { create_range_reader } from './range-reader.js'
import { select_tags } from './tags.js'
import { normalize_text } from './text.js'

/**
 * What one tag or container of a file holds. A file's sections are listed in order of precedence.
 * @typedef {object} MetadataSection
 * @property {Map<string, string[]>[]} tag_blocks
 * @property {{ title: string, start_ms: number }[]} chapters
 * @property {{ read_image: Function, location: object } | null} cover `read_image({ reader, location })` loads its bytes.
 *
 * @typedef {object} AudioMetadata
 * @property {'mp4' | 'mp3' | 'aac' | 'flac'} format
 * @property {number} duration_ms A positive integer.
 * @property {boolean} is_duration_estimated
 * @property {object} tags The fields of tags.js, each null when absent.
 * @property {{ title: string, start_ms: number }[]} chapters As stored, in time order. A title can be empty.
 * @property {'overdrive' | 'standard'} chapter_kind
 * @property {(() => Promise<Uint8Array | null>) | null} read_cover Reads the file again, so it must still be at `path`.
 */

// One year. A longer time comes from a damaged header.
const MAX_TIME_MS = 365 * 24 * 60 * 60 * 1000

const SIGNATURE_BYTES = 8
export const ZIP_SIGNATURE = 'PK\x03\x04'

const read_audio = async (reader) => {
  const leading_tags = await list_leading_tags(reader)
  const start = leading_tags.at(-1)?.next_offset ?? 0
  const signature = await reader.read_bytes({ start, end: start + SIGNATURE_BYTES })
  // The uncompressed entries of a ZIP would otherwise parse as one MPEG stream.
  if (read_identifier(signature, 0) === ZIP_SIGNATURE) throw create_corrupt_error('The file is a ZIP archive')
  if (has_mp4_signature(signature)) return read_mp4({ reader, start })
  const { sections, end } = await read_outer_tags({ reader, leading_tags, start })
  const read_stream = read_identifier(signature, 0) === FLAC_SIGNATURE ? read_flac : read_mpeg
  const audio = await read_stream({ reader, start, end })
  return { ...audio, sections: [...audio.sections, ...sections] }
}

const select_chapters = ({ sections, tag_blocks }) => {
  const standard_chapters = sections.find(({ chapters }) => chapters.length > 0)?.chapters
  const chapters = standard_chapters ?? parse_overdrive_markers(tag_blocks)
  check_chapter_count(chapters.length)
  return {
    chapter_kind: !standard_chapters && chapters.length > 0 ? 'overdrive' : 'standard',
    chapters: sort_by(chapters, ({ start_ms }) => start_ms)
      .filter(({ start_ms }) => start_ms <= MAX_TIME_MS)
      .map(({ title, start_ms }) => ({ title: normalize_text(title), start_ms: Math.round(start_ms) }))
  }
}

// Defined at module scope, so that the closure retains neither the first reader nor its cache.
const create_cover_loader = ({ file, cover: { read_image, location } }) =>
  () => ignore_corruption(read_image({ reader: create_range_reader(file), location }))

export const create_metadata_reader = ({ file_system }) => ({
  /** Resolves with the file's `AudioMetadata`. Rejects with an `ImportError`, or with the `ServiceError` of a failed read. */
  read_metadata: async ({ path, size_bytes }) => {
    const file = { file_system, path, size_bytes }
    const { format, duration_ms, is_duration_estimated, sections } = await read_audio(create_range_reader(file))
    if (!(duration_ms >= 1 && duration_ms <= MAX_TIME_MS)) throw create_corrupt_error(`duration_ms is ${duration_ms}`)
    const tag_blocks = sections.flatMap((section) => section.tag_blocks)
    const cover = sections.find((section) => section.cover)?.cover
    return {
      format,
      duration_ms: Math.round(duration_ms),
      is_duration_estimated,
      tags: select_tags(tag_blocks),
      ...select_chapters({ sections, tag_blocks }),
      read_cover: cover ? create_cover_loader({ file, cover }) : null
    }
  }
})
