// Expands picked files, directories and ZIPs into one flat list of files.

import { ImportError } from '#app/metadata/import-error.js'

import { create_error_row } from './error-rows.js'
import { get_file_kind, get_stem, is_ignored_name } from './file-names.js'
import { get_directory_key } from './group-directories.js'
import { identify_picked_file } from './identify-picked-file.js'
import { check_limit, find_limit_error, LIMITS } from './limits.js'
import { list_archive_files } from './list-archive.js'

/**
 * @typedef {object} SelectedFile Has either `uri`, or `archive` (`{ name, directory, location, audio_count }`) and `entry_name`.
 * @property {string} name
 * @property {'audio' | 'image' | 'cue_sheet'} kind
 * @property {string[]} directory The selected directories and ZIPs above the file, outermost first; empty for a loose file.
 * @property {string} namespace Keeps apart directories of equal name: a ZIP and its unpacked copy, or two picked from different places.
 * @property {number} source_index The index of the picked source that holds the file.
 * @property {number | null} size_bytes
 * @property {string} [path] Where the file is staged.
 * @property {Error} [error] Why the file cannot be imported.
 */

/** A ZIP counts as a directory of its name. */
const locate_archive = ({ name, directory, namespace }) => ({ directory: [...directory, get_stem(name)], namespace: `${namespace}.zip` })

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
    files.push({ ...file, source_index })
    if (file.kind === 'audio') audio_count += 1
  }

  const expand_archive = async ({ source, name, directory, namespace }) => {
    const is_readable = source.path === undefined && await archive_extractor.can_read_source({ uri: source.uri })
    const location = is_readable ? { uri: source.uri } : { path: (await staging_area.stage_source(source)).path }
    if (location.path !== undefined) archive_paths.push(location.path)
    const listing = await list_archive_files({ archive_extractor, location, level_count: directory.length })
    entry_count += listing.entry_count
    const archive = { name, directory, location, audio_count: listing.files.filter(({ kind }) => kind === 'audio').length }
    const root = locate_archive({ name, directory, namespace })
    for (const { segments, ...file } of listing.files) add_file({ ...file, ...root, archive, directory: [...root.directory, ...segments] })
  }

  const expand_directory = async ({ source, name, directory, namespace }) => {
    check_limit({ limit: LIMITS.directory_levels, count: directory.length + 1 })
    const children = await file_system.list_source_directory({ uri: source.uri })
    entry_count += children.length
    const child_directory = [...directory, name]
    for (const child of children) {
      if (!is_ignored_name(child.name)) await expand_source({ source: child, directory: child_directory, namespace })
    }
  }

  const expand_source = async ({ source, directory, namespace }) => {
    if (signal.aborted || entry_count > LIMITS.selection_entries.max_count) return
    const name = source.name.normalize('NFC')
    try {
      if (source.is_directory) return await expand_directory({ source, name, directory, namespace })
      const file = directory.length === 0
        ? await identify_picked_file({ file_system, staging_area, source })
        : { ...source, kind: get_file_kind(name) }
      if (file.kind === 'archive') await expand_archive({ source: file, name, directory, namespace })
      else if (file.kind !== null) add_file({ ...file, name, directory, namespace })
    } catch (error) {
      error_rows.push(create_error_row({ name, directory, error }))
      if (source.is_directory) failed_directory_keys.add(get_directory_key({ directory: [...directory, name], namespace }))
      else if (get_file_kind(name) === 'archive') failed_directory_keys.add(get_directory_key(locate_archive({ name, directory, namespace })))
    }
  }

  const name_counts = new Map()
  const empty_sources = []
  entry_count = sources.filter((source) => !source.is_directory).length
  for (const source of sources) {
    source_index += 1
    const result_count = audio_count + error_rows.length
    name_counts.set(source.name, (name_counts.get(source.name) ?? 0) + 1)
    const namespace = String(name_counts.get(source.name))
    if (source.is_directory || !is_ignored_name(source.name)) await expand_source({ source, directory: [], namespace })
    const error = find_limit_error({ limit: LIMITS.selection_entries, count: entry_count })
    if (error !== null) return { files: [], error_rows: [create_error_row({ name: source.name, error })], archive_paths }
    if (audio_count + error_rows.length === result_count) empty_sources.push(source)
  }

  // A loose image or text file is ignored beside audio, and reported when nothing else was picked.
  const has_result = audio_count + error_rows.length > 0
  for (const { name, is_directory } of empty_sources) {
    const is_container = (is_directory || get_file_kind(name) === 'archive') && !is_ignored_name(name)
    if (is_container || !has_result) error_rows.push(create_error_row({ name, error: new ImportError({ code: 'no_audio' }) }))
  }
  // A disc that could not be listed fails the other discs of its book.
  const whole_files = failed_directory_keys.size === 0 ? files : files.filter((file) => !failed_directory_keys.has(get_directory_key(file)))
  return { files: whole_files, error_rows, archive_paths }
}
