// Turns the staged files of one group into drafts and error rows.

import { parse_cue_sheet } from '#app/metadata/cue.js'

import { list_track_chapters } from './build-chapters.js'
import { create_draft } from './drafts.js'
import { create_book_error_row, create_error_row } from './error-rows.js'
import { get_extension, has_mp4_extension } from './file-names.js'
import { group_tracks } from './group-tracks.js'
import { read_sidecar_file, stage_cover } from './stage-cover.js'

// Sufficient for the 10,000 chapters that a book can have.
const MAX_CUE_SHEET_BYTES = 2_000_000

// These concern a book as a whole, not one of its files.
const BOOK_ERROR_CODES = ['insufficient_space', 'limit_exceeded']

const get_track_format = ({ name, format }) => {
  if (format !== 'mp4') return format
  return get_extension(name) === 'm4b' ? 'm4b' : 'm4a'
}

const analyze_file = async ({ metadata_reader, file }) => {
  try {
    const metadata = await metadata_reader.read_metadata(file)
    return { ...file, ...metadata, format: get_track_format({ name: file.name, format: metadata.format }) }
  } catch (error) {
    return { ...file, error }
  }
}

const apply_cue_sheet = async ({ sidecar_index, track, is_only_track, ...params }) => {
  const file = sidecar_index.find_cue_sheet({ track, is_only_track })
  if (file === undefined || list_track_chapters(track).length > 0) return track
  const { bytes } = await read_sidecar_file({ ...params, file, max_bytes: MAX_CUE_SHEET_BYTES })
  return bytes === null ? track : { ...track, chapters: parse_cue_sheet({ bytes }), chapter_kind: 'standard' }
}

const analyze_book = async ({ files, ...params }) => {
  const tracks = []
  for (const track of files) tracks.push(await apply_cue_sheet({ ...params, track, is_only_track: files.length === 1 }))
  const draft = create_draft({ clock: params.clock, tracks })
  return { ...draft, ...await stage_cover({ ...params, tracks, images: params.sidecar_index.list_cover_images({ tracks }) }) }
}

const find_error_row = (files) => {
  const failed_files = files.filter(({ error }) => error !== undefined)
  if (failed_files.length === 0) return null
  const [{ error }] = failed_files
  if (BOOK_ERROR_CODES.includes(error.code)) return create_book_error_row({ files, error })
  return create_error_row({ ...failed_files[0], other_file_count: failed_files.length - 1 })
}

/** Resolves with `{ draft }` or `{ error_row }` for each book in `files`, and never rejects. `run_limited` bounds concurrent work. */
export const analyze_group = async ({ files, is_loose, run_limited, ...params }) => {
  const { metadata_reader, staging_area, signal } = params
  const analyze_staged_file = (file) => file.error || signal.aborted ? file : analyze_file({ metadata_reader, file })
  const analyzed_files = await run_limited.map(files, analyze_staged_file)
  if (signal.aborted) return []

  const books = group_tracks({ files: analyzed_files, is_loose })
  return run_limited.map(books, async (book_files) => {
    // A directory of several books names only the one that is not made of M4B files.
    const is_directory_shared = books.length > 1 && book_files.every(({ name }) => has_mp4_extension(name))
    const named_files = book_files.map((file) => ({ ...file, is_directory_shared }))
    let error_row = find_error_row(book_files)
    try {
      if (error_row === null) return { draft: await analyze_book({ ...params, files: named_files }) }
    } catch (error) {
      error_row = create_book_error_row({ files: book_files, error })
    }
    for (const { path } of book_files) if (path !== undefined) await staging_area.discard_path(path)
    return { error_row }
  })
}
