// The steps from a selection to drafts: expand, choose, check space, stage and analyze.

import create_limiter from 'p-limit'

import { list_groups, sum_by } from '#app/common/collections.js'

import { analyze_group } from './analyze-group.js'
import { expand_selection } from './expand-selection.js'
import { find_title_index } from './file-names.js'
import { group_directories, list_candidates } from './group-directories.js'
import { create_space_error, find_limit_error, has_space, LIMITS } from './limits.js'
import { create_sidecar_index } from './sidecar-files.js'

// Enough to overlap the latency of reads, with at most this many covers in memory.
const ANALYSIS_CONCURRENCY = 4

const has_container_of_several_books = (candidates) => {
  const contained_files = candidates.map(({ files }) => files[0]).filter(({ directory }) => directory.length > 0)
  return list_groups(contained_files, ({ source_index }) => source_index).some((files) => files.length > 1)
}

/** Returns a Map from each file of `candidates` to the error that refuses its book, or to null. Earlier books get the space first. */
const check_candidates = ({ candidates, free_bytes }) => {
  const errors_by_file = new Map()
  for (const { files } of candidates) {
    const size_bytes = sum_by(files.filter(({ path }) => path === undefined), (file) => file.size_bytes ?? 0)
    // Loose files can be several books, so their track limit is checked after their tags are read.
    const is_loose = files[0].directory.length === 0
    const error = files.find((file) => file.error !== undefined)?.error ??
      (is_loose ? null : find_limit_error({ limit: LIMITS.book_tracks, count: files.length })) ??
      (has_space({ size_bytes, free_bytes }) ? null : create_space_error({ size_bytes, free_bytes }))
    if (error === null) free_bytes -= size_bytes
    for (const file of files) errors_by_file.set(file, error)
  }
  return errors_by_file
}

const describe_progress_item = ({ name, size_bytes, directory }) =>
  ({ name, size_bytes, directory_name: directory[find_title_index(directory)] })

const stage_groups = async ({ groups, errors_by_file, on_files, on_progress, on_staged, on_results, ...params }) => {
  const { staging_area, signal } = params
  const is_accepted = (file) => errors_by_file.get(file) === null
  const accepted_files = groups.flatMap(({ files }) => files.filter(is_accepted))
  const indexes_by_file = new Map(accepted_files.map((file, index) => [file, index]))
  const report_progress = ({ file, fraction }) => on_progress({ file_index: indexes_by_file.get(file), fraction })
  const run_limited = create_limiter(ANALYSIS_CONCURRENCY)
  if (accepted_files.length > 0) on_files(accepted_files.map(describe_progress_item))

  // A group is analyzed while the next one is staged, and results are reported in order.
  let report_promise = Promise.resolve()
  for (const { files, is_loose } of groups) {
    if (signal.aborted) break
    const refused_files = files.filter((file) => errors_by_file.get(file)).map((file) => ({ ...file, error: errors_by_file.get(file) }))
    const staged_files = await staging_area.stage_files({ files: files.filter(is_accepted), on_progress: report_progress })
    const results_promise = analyze_group({ ...params, run_limited, is_loose, files: [...staged_files, ...refused_files] })
    report_promise = Promise.all([results_promise, report_promise]).then(([results]) => on_results(results))
  }
  on_staged()
  await report_promise
}

/**
 * `choose_candidates(candidates)` resolves with those to import. `on_files` receives the files to stage, `on_progress` receives
 * `{ file_index, fraction }`, `on_staged` follows the last file, and `on_results` receives arrays of `{ draft }` and `{ error_row }`.
 */
export const stage_selection = async ({ sources, choose_candidates, ...params }) => {
  const { file_system, staging_area, signal, on_results } = params
  const { files, error_rows, archive_paths } = await expand_selection({ ...params, sources })
  if (signal.aborted) return
  on_results(error_rows.map((error_row) => ({ error_row })))

  const groups = group_directories({ files })
  const all_candidates = groups.flatMap(list_candidates)
  if (all_candidates.length > 0) {
    const candidates = has_container_of_several_books(all_candidates) ? await choose_candidates(all_candidates) : all_candidates
    const errors_by_file = check_candidates({ candidates, free_bytes: await file_system.get_free_bytes() })
    await stage_groups({ ...params, groups, errors_by_file, sidecar_index: create_sidecar_index({ files, groups }) })
  }
  for (const path of archive_paths) await staging_area.discard_path(path)
}
