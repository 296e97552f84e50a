// Groups selected audio by its paths alone, before anything is copied. A group holds the files
// of one book directory, or all loose files; its tags can later divide it into several books.

import { count_distinct, list_groups, sort_by, sum_by } from '#app/common/collections.js'

import { choose_title } from './detect-details.js'
import { find_title_index, get_name_key, get_stem, has_mp4_extension, is_numbered_sequence, split_disc_marker } from './file-names.js'
import { sort_naturally } from './natural-sort.js'

// Over three hours of speech. A numbered M4B of this size is more often a book of a series than a chapter.
const WHOLE_BOOK_MIN_BYTES = 100_000_000

/** Disc markers are omitted, and so is a name that repeats its parent's, as in "Title/Title (Disc 1)". */
export const get_directory_key = ({ directory, namespace }) => {
  if (directory.length === 0) return ''
  const name_keys = directory.map(get_name_key).filter((key, index, keys) => key !== '' && key !== keys[index - 1])
  return [namespace, ...name_keys].join('/')
}

// Rippers mix "CD 2" with "Disc 1", which natural order would reverse.
const sort_discs = (files) => {
  const discs = list_groups(files, ({ directory }) => directory.join('/'))
  const get_disc_number = ([{ directory }]) => split_disc_marker(directory.at(-1) ?? '').disc_number
  const are_siblings = count_distinct(discs, ([{ directory }]) => directory.slice(0, -1).join('/')) === 1
  return are_siblings && discs.every((disc) => get_disc_number(disc) !== null) ? sort_by(discs, get_disc_number).flat() : files
}

/** Returns `{ files, is_loose }` for each group of the audio in `files`. Groups and their files are in natural order. */
export const group_directories = ({ files }) => {
  const audio_files = files.filter(({ kind }) => kind === 'audio')
  const sorted_files = sort_naturally({ items: audio_files, get_path: ({ directory, name }) => [...directory, name].join('/') })
  return list_groups(sorted_files, get_directory_key)
    .map((files) => ({ files: sort_discs(files), is_loose: files[0].directory.length === 0 }))
}

/** Returns `{ title, directory, files, size_bytes }` for each probable book of a group; `directory` is the path above the title. */
export const list_candidates = ({ files, is_loose }) => {
  const is_one_book = !is_loose && is_numbered_sequence(files) && files.every(({ size_bytes }) => size_bytes < WHOLE_BOOK_MIN_BYTES)
  const file_groups = list_groups(files, ({ name }) => !is_one_book && has_mp4_extension(name) ? get_name_key(get_stem(name)) : null)

  return file_groups.map((candidate_files) => {
    const [{ name, directory }] = candidate_files
    const is_named_by_file = is_loose || (file_groups.length > 1 && has_mp4_extension(name))
    const title_index = is_named_by_file ? directory.length : find_title_index(directory)
    const names = candidate_files.map((file) => is_named_by_file ? get_stem(file.name) : file.directory[title_index])
    return {
      title: choose_title(names) || names[0],
      directory: directory.slice(0, title_index),
      files: candidate_files,
      size_bytes: sum_by(candidate_files, ({ size_bytes }) => size_bytes ?? 0)
    }
  })
}
