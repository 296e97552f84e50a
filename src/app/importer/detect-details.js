// Derives a book's details from the tags and paths of its tracks.

import { count_distinct, list_groups } from '#app/common/collections.js'
import { get_max_year, MAX_LENGTHS, MAX_SERIES_INDEX, MIN_YEAR } from '#app/library/book-details.js'

import { find_title_index, get_stem, split_disc_marker } from './file-names.js'

const FALLBACK_TITLE = 'Untitled'

/** Returns `text` trimmed and truncated to `max_length` code points. */
const truncate_text = (text, max_length) => {
  // A code point has at most two code units, so the rest of a long tag is never iterated.
  const code_points = [...text.trim().slice(0, 2 * max_length).normalize('NFC')]
  return code_points.slice(0, max_length).join('').trimEnd()
}

/** Returns `text`, which may be null, as one line within `max_length`. */
export const normalize_line = (text, max_length = MAX_LENGTHS.title) => truncate_text((text ?? '').replace(/\p{Cc}+/gu, ' '), max_length)

/** Returns the most frequent non-empty value, the first on a tie, or null. */
const find_most_frequent = (values) => list_groups(values.filter((value) => value !== null && value !== ''), (value) => value)
  .reduce((largest_group, group) => group.length > largest_group.length ? group : largest_group, [])[0] ?? null

/** `names` holds one name per track. They lose their disc marker only where they differ in it. */
export const choose_title = (names) => {
  const present_names = names.filter((name) => name?.trim())
  const parsed_names = present_names.map(split_disc_marker)
  const has_several_discs = count_distinct(parsed_names, ({ disc_number }) => disc_number) > 1
  return normalize_line(find_most_frequent(has_several_discs ? parsed_names.map(({ base_name }) => base_name) : present_names))
}

const detect_title = (tracks) => {
  const name_getters = [
    ({ tags }) => tags.album,
    ({ tags }) => tracks.length === 1 ? tags.title : null,
    ({ directory, is_directory_shared }) => is_directory_shared ? null : directory[find_title_index(directory)],
    ({ name }) => get_stem(name)
  ]
  for (const get_name of name_getters) {
    const title = choose_title(tracks.map(get_name))
    if (title !== '') return title
  }
  return normalize_line(get_stem(tracks[0].name)) || FALLBACK_TITLE
}

/** Returns the detail fields of a Book record. A tag outside the input limits is truncated or dropped. */
export const detect_details = ({ clock, tracks }) => {
  const find_line = (tag_name, max_length) => find_most_frequent(tracks.map(({ tags }) => normalize_line(tags[tag_name], max_length)))
  const find_number = (tag_name, is_valid) => find_most_frequent(tracks.map(({ tags }) => tags[tag_name]).filter(is_valid))
  const description = tracks.find(({ tags }) => tags.description?.trim())?.tags.description
  const max_year = get_max_year(clock)

  return {
    title: detect_title(tracks),
    author: find_line('album_artist', MAX_LENGTHS.author) ?? find_line('artist', MAX_LENGTHS.author) ?? '',
    narrator: find_line('narrator', MAX_LENGTHS.narrator) ?? find_line('composer', MAX_LENGTHS.narrator),
    series: find_line('series', MAX_LENGTHS.series),
    seriesIndex: find_number('series_index', (index) => Number.isFinite(index) && index >= 0 && index <= MAX_SERIES_INDEX),
    year: find_number('year', (year) => Number.isInteger(year) && year >= MIN_YEAR && year <= max_year),
    description: description === undefined ? null : truncate_text(description, MAX_LENGTHS.description)
  }
}
