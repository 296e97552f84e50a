// Commits the included drafts of a review, one book at a time.

import { get_thumbnail_path } from '#app/storage/paths.js'

import { commit_import } from './commit-import.js'
import { create_book_error_row } from './error-rows.js'

const has_staged_files = async ({ file_system, draft: { tracks, cover_path } }) => {
  const cover_paths = cover_path === null ? [] : [cover_path, get_thumbnail_path(cover_path)]
  const paths = [...tracks.map(({ path }) => path), ...cover_paths]
  return (await Promise.all(paths.map((path) => file_system.has_path({ path }).catch(() => false)))).every(Boolean)
}

/**
 * Resolves with the `commits`, the `error_rows` of the failed drafts, and those of them that can be committed again as `retry_drafts`.
 * `on_progress` receives `{ item_index, fraction }`.
 */
export const commit_drafts = async ({ drafts, on_progress, ...params }) => {
  const { file_system, signal } = params
  const commits = []
  const error_rows = []
  const retry_drafts = []
  for (const [item_index, draft] of drafts.entries()) {
    if (signal.aborted) break
    try {
      const book = await commit_import({ ...params, draft, on_progress: (fraction) => on_progress({ item_index, fraction }) })
      commits.push({ draft, book })
    } catch (error) {
      if (signal.aborted) break
      error_rows.push(create_book_error_row({ files: draft.tracks, error }))
      if (await has_staged_files({ file_system, draft })) retry_drafts.push(draft)
    }
  }
  return { commits, error_rows, retry_drafts }
}
