// Finds the cover image and the CUE sheets in the directories of a book's tracks.

import { count_distinct, group_by } from '#app/common/collections.js'

import { find_title_index, get_name_key, get_stem, split_disc_marker } from './file-names.js'

const COVER_STEM_PATTERNS = [/^cover$/, /^folder$/, /^front$/, /^(?!.*back)(.*[^a-z])?(cover|front)([^a-z]|$)/]

const get_lower_stem = ({ name }) => get_stem(name).toLowerCase()

const get_path_key = ({ namespace, directory }, depth = directory.length) =>
  depth === 0 ? '' : [namespace, ...directory.slice(0, depth)].join('/')

const is_named_after = (file, track) => [get_lower_stem(track), track.name.toLowerCase()].includes(get_lower_stem(file))

const is_part_of_parent = ({ name, parent_name }) =>
  split_disc_marker(name).disc_number !== null || get_name_key(name) === get_name_key(parent_name)

/** `files` is the whole selection, and `groups` is its `group_directories` result. */
export const create_sidecar_index = ({ files, groups }) => {
  const files_by_directory = group_by(files, (file) => `${file.kind}:${get_path_key(file)}`)
  const list_files = (kind, path_key) => files_by_directory.get(`${kind}:${path_key}`) ?? []
  const get_stem_key = (file) => `${get_path_key(file)}/${get_lower_stem(file)}`
  const audio_stem_keys = new Set(files.filter(({ kind }) => kind === 'audio').map(get_stem_key))
  const groups_by_parent = group_by(groups, ({ files: [file] }) => get_path_key(file, find_title_index(file.directory)))

  // From the book's directory down to the track's. The parent of "Title (Disc 1)" counts when it holds no other book.
  const list_cover_directories = (track) => {
    const { directory } = track
    const title_index = find_title_index(directory)
    const is_parent_included = title_index > 0 &&
      is_part_of_parent({ name: directory[title_index], parent_name: directory[title_index - 1] }) &&
      (groups_by_parent.get(get_path_key(track, title_index))?.length ?? 0) <= 1
    const min_depth = is_parent_included ? title_index : Math.min(title_index + 1, directory.length)
    return Array.from({ length: directory.length - min_depth + 1 }, (_, index) => get_path_key(track, min_depth + index))
  }

  /** Returns the images that may be the cover of the book of `tracks`, best first. */
  const list_cover_images = ({ tracks }) => {
    const own_stem_keys = new Set(tracks.map(get_stem_key))
    const directory_images = [...new Set(tracks.flatMap(list_cover_directories))].map((path_key) => list_files('image', path_key)
      .filter((image) => own_stem_keys.has(get_stem_key(image)) || !audio_stem_keys.has(get_stem_key(image))))
    const images = directory_images.flat()
    const track_images = images.filter((image) => is_named_after(image, tracks[0]))
    const named_images = COVER_STEM_PATTERNS.flatMap((pattern) => images.filter((image) => pattern.test(get_lower_stem(image))))
    const only_images = directory_images.filter((entries) => entries.length === 1).flat()
    return [...new Set([...(tracks.length === 1 ? track_images : []), ...named_images, ...only_images])]
  }

  /** Returns the CUE sheet of `track`, if it is the only track of its book or of its directory. */
  const find_cue_sheet = ({ track, is_only_track }) => {
    const cue_sheets = list_files('cue_sheet', get_path_key(track))
    const audio_files = list_files('audio', get_path_key(track))
    if (cue_sheets.length === 0 || !(is_only_track || audio_files.length === 1)) return undefined
    const is_only_pair = cue_sheets.length === 1 && count_distinct(audio_files, get_lower_stem) === 1
    return cue_sheets.find((cue_sheet) => is_only_pair || is_named_after(cue_sheet, track))
  }

  return { list_cover_images, find_cue_sheet }
}
