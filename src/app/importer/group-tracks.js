// Divides the analyzed files of one group (see group-directories.js) into books by their tags.

import { count_distinct, group_by, list_groups } from '#app/common/collections.js'

import { get_extension, get_name_key, get_sequence_prefix, get_stem, has_mp4_extension, is_numbered_sequence } from './file-names.js'
import { has_distinct_numbers } from './track-order.js'

export const get_album_key = ({ tags }) => get_name_key(tags.album ?? '')

const is_mp4_track = ({ name }) => has_mp4_extension(name)

const get_file_key = ({ name }) => `${get_name_key(get_stem(name))}.${get_extension(name)}`

const get_sequence_key = ({ name }) =>
  get_sequence_prefix(name) === null ? null : `${get_sequence_prefix(name)}.${get_extension(name)}`

const get_loose_key = (track) => `${is_mp4_track(track)}/${get_album_key(track)}`

const group_loose_tracks = (tracks) => list_groups(tracks, get_loose_key).flatMap((album_tracks) => {
  const is_one_book = !is_mp4_track(album_tracks[0]) || (get_album_key(album_tracks[0]) !== '' && has_distinct_numbers(album_tracks))
  return is_one_book ? [album_tracks] : album_tracks.map((track) => [track])
})

const group_directory_tracks = (tracks) => {
  const tagged_tracks = tracks.filter((track) => get_album_key(track) !== '')
  const is_one_sequence = count_distinct(tagged_tracks, get_album_key) === 1 && is_numbered_sequence(tracks)
  if (is_one_sequence || !tagged_tracks.some(is_mp4_track)) return [tracks]

  const other_album_keys = new Set(tagged_tracks.filter((track) => !is_mp4_track(track)).map(get_album_key))
  return list_groups(tracks, (track) => {
    const album_key = get_album_key(track)
    if (!is_mp4_track(track) || other_album_keys.has(album_key)) return 'directory'
    return album_key === '' ? `file/${get_file_key(track)}` : `album/${album_key}`
  })
}

/** Returns a function from a key to the only one of `books` that has a file with that key. */
const index_books = ({ books, get_key }) => {
  const entries_by_key = group_by(books.flatMap((book) => book.map((file) => ({ book, key: get_key(file) }))), ({ key }) => key)
  entries_by_key.delete(null)
  return (key) => {
    const entries = entries_by_key.get(key) ?? []
    return entries[0]?.book === entries.at(-1)?.book ? entries[0]?.book : undefined
  }
}

// A failed file has no tags, so its name decides which book it fails.
const assign_failed_files = ({ books, failed_files, is_loose }) => {
  const get_directory_key = (file) => is_loose || is_mp4_track(file) ? null : 'directory'
  // A picked M4B is a complete book, so a similar name does not assign a failed file to it.
  const sequence_books = books.filter((book) => !is_loose || book.length > 1 || !is_mp4_track(book[0]))
  const lookups = [[books, get_directory_key], [books, get_file_key], [sequence_books, get_sequence_key]]
    .map(([indexed_books, get_key]) => ({ get_key, find_book: index_books({ books: indexed_books, get_key }) }))

  const unassigned_files = []
  for (const file of failed_files) {
    const book = lookups.map(({ get_key, find_book }) => find_book(get_key(file))).find(Boolean)
    if (book === undefined) unassigned_files.push(file)
    else book.push(file)
  }
  const get_failure_key = (file) =>
    get_directory_key(file) ?? (get_extension(file.name) === 'm4b' ? null : get_sequence_key(file)) ?? get_file_key(file)
  return [...books, ...list_groups(unassigned_files, get_failure_key)]
}

/** Returns one array of files per book. Each of `files` has `tags`, or an `error` that fails its book. */
export const group_tracks = ({ files, is_loose }) => {
  const tracks = files.filter(({ error }) => error === undefined)
  const books = tracks.length === 0 ? [] : (is_loose ? group_loose_tracks : group_directory_tracks)(tracks)
  const failed_files = files.filter(({ error }) => error !== undefined)
  return failed_files.length === 0 ? books : assign_failed_files({ books, failed_files, is_loose })
}
