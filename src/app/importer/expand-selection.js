// Expands picked files, directories and ZIPs into one flat list of files.

import { count_distinct, list_groups } from '#app/common/collections.js'
import { ImportError } from '#app/metadata/import-error.js'

import { create_error_row } from './error-rows.js'
import { get_file_kind, get_name_key, get_stem, has_protected_extension, is_ignored_name, split_disc_marker } from './file-names.js'
import { get_directory_key } from './group-directories.js'
import { identify_picked_file } from './identify-picked-file.js'
import { check_limit, find_limit_error, LIMITS } from './limits.js'
import { list_archive_files } from './list-archive.js'

/**
 * @typedef {object} SelectedFile Has either `uri`, or `archive` (`{ name, directory, location, audio_count }`) and `entry_name`.
 * @property {string} name
 * @property {'audio' | 'image' | 'cue_sheet'} kind
 * @property {string[]} directory The selected directories and ZIPs above the file, outermost first; empty for a loose file.
 * @property {string} namespace Distinguishes directories of equal name: a ZIP and its extracted copy, or two with different parents.
 * @property {number} source_index The index of the picked source that holds the file.
 * @property {number | null} size_bytes
 * @property {string} [path] Where the file is staged.
 * @property {Error} [error] Why the file cannot be imported.
 */

const is_container = ({ name, is_directory }) => is_directory || get_file_kind(name) === 'archive'

const get_container_name = ({ name, is_directory }) => is_directory ? name : get_stem(name)

const get_disc_number = (source) => split_disc_marker(get_container_name(source)).disc_number

const are_distinct_discs = (sources) =>
  sources.every((source) => get_disc_number(source) !== null) && count_distinct(sources, get_disc_number) === sources.length

/** Returns those of the sibling `sources` that form one book with a directory, such as "CD1" and "CD2.zip" but not "CD1.zip". */
const find_disc_sources = (sources) => {
  const groups = list_groups(sources.filter(is_container), (source) => get_name_key(get_container_name(source)))
  return new Set(groups.filter((group) => are_distinct_discs(group) && group.some(({ is_directory }) => is_directory)).flat())
}

/** Returns the `directory` and `namespace` of the children of `source`. A ZIP counts as a directory of its name. */
const locate_children = ({ source, directory, namespace, is_disc }) => ({
  directory: [...directory, get_container_name(source).normalize('NFC')],
  namespace: source.is_directory || is_disc ? namespace : `${namespace}.zip`
})

/** Resolves with `files`, the `error_rows` of what could not be listed, and the `archive_paths` of staged ZIP copies. */
export const expand_selection = async ({ file_system, archive_extractor, staging_area, signal, sources }) => {
  const files = []
  const error_rows = []
  const archive_paths = []
  const failed_directory_keys = new Set()
  let entry_count = 0
  let audio_count = 0
  let source_index = -1

  const add_file = (file) => {
    if (has_protected_extension(file.name)) {
      error_rows.push(create_error_row({ ...file, error: new ImportError({ code: 'drm_protected' }) }))
      return
    }
    files.push({ ...file, source_index })
    if (file.kind === 'audio') audio_count += 1
  }

  const expand_archive = async ({ source, name, directory, root }) => {
    const is_readable = source.path === undefined && await archive_extractor.can_read_source({ uri: source.uri })
    const location = is_readable ? { uri: source.uri } : { path: (await staging_area.stage_source(source)).path }
    if (location.path !== undefined) archive_paths.push(location.path)
    const listing = await list_archive_files({ archive_extractor, location, level_count: directory.length })
    entry_count += listing.entry_count
    const archive = { name, directory, location, audio_count: listing.files.filter(({ kind }) => kind === 'audio').length }
    for (const { segments, ...file } of listing.files) add_file({ ...file, ...root, archive, directory: [...root.directory, ...segments] })
  }

  const expand_directory = async ({ source, root }) => {
    check_limit({ limit: LIMITS.directory_levels, count: root.directory.length })
    const children = await file_system.list_source_directory({ uri: source.uri })
    entry_count += children.length
    const disc_sources = find_disc_sources(children)
    for (const child of children) {
      if (!is_ignored_name(child.name)) await expand_source({ ...root, source: child, is_disc: disc_sources.has(child) })
    }
  }

  const expand_source = async (params) => {
    if (signal.aborted || entry_count > LIMITS.selection_entries.max_count) return
    const { source, directory, namespace } = params
    const name = source.name.normalize('NFC')
    const root = locate_children(params)
    try {
      if (source.is_directory) return await expand_directory({ source, root })
      const file = directory.length === 0
        ? await identify_picked_file({ file_system, staging_area, source })
        : { ...source, kind: get_file_kind(name) }
      if (file.kind === 'archive') await expand_archive({ source: file, name, directory, root })
      else if (file.kind !== null) add_file({ ...file, name, directory, namespace })
    } catch (error) {
      error_rows.push(create_error_row({ name, directory, error }))
      if (is_container(source)) failed_directory_keys.add(get_directory_key(root))
    }
  }

  const disc_sources = find_disc_sources(sources)
  const name_counts = new Map()
  const empty_sources = []
  entry_count = sources.filter((source) => !source.is_directory).length
  for (const source of sources) {
    source_index += 1
    const result_count = audio_count + error_rows.length
    name_counts.set(source.name, (name_counts.get(source.name) ?? 0) + 1)
    const namespace = String(name_counts.get(source.name))
    const is_disc = disc_sources.has(source)
    if (source.is_directory || !is_ignored_name(source.name)) await expand_source({ source, directory: [], namespace, is_disc })
    const error = find_limit_error({ limit: LIMITS.selection_entries, count: entry_count })
    if (error !== null) return { files: [], error_rows: [create_error_row({ name: source.name, error })], archive_paths }
    if (audio_count + error_rows.length === result_count) empty_sources.push(source)
  }

  // A loose image or text file is ignored beside audio, and reported when nothing else was picked.
  const has_result = audio_count + error_rows.length > 0
  for (const { name } of empty_sources.filter((source) => !has_result || (is_container(source) && !is_ignored_name(source.name)))) {
    error_rows.push(create_error_row({ name, error: new ImportError({ code: 'no_audio' }) }))
  }
  // A disc that could not be listed fails the other discs of its book.
  const is_book_complete = (file) => failed_directory_keys.size === 0 || !failed_directory_keys.has(get_directory_key(file))
  return { files: files.filter(is_book_complete), error_rows, archive_paths }
}
