// One import, from its first selection until it is confirmed or cancelled. Later selections join it.

import { v4 as create_uuid } from 'uuid'

import { commit_drafts } from './commit-drafts.js'
import { has_detected_details, merge_drafts, split_draft } from './drafts.js'
import { create_error_row } from './error-rows.js'
import { IDLE_IMPORT_STATE } from './import-state.js'
import { find_removed_match, find_shelf_match } from './shelf-match.js'
import { stage_cover } from './stage-cover.js'
import { stage_selection } from './stage-selection.js'
import { create_staging_area } from './staging-area.js'

const DEFERRED = { is_deferred: true }

/** `run_exclusively` serializes the jobs of all sessions, so that a session starts after the previous one has cleaned up. */
export const create_import_session = ({ services, import_state, run_exclusively }) => {
  const { clock, storage, file_system, document_picker } = services
  const { get_state } = import_state
  const abort_controller = new AbortController()
  const { signal } = abort_controller
  let job_count = 0
  let resolve_checklist = null

  const patch_state = (fields, options) => { if (!signal.aborted) import_state.patch_state(fields, options) }
  const patch_progress = (fields) => patch_state({ progress: { ...get_state().progress, ...fields } }, DEFERRED)
  const start_progress = ({ phase, items }) => patch_state({ phase, progress: { items, item_index: 0, fraction: 0 } })
  const patch_drafts = (draft_id, fields) => get_state().drafts.map((draft) => draft.id === draft_id ? { ...draft, ...fields } : draft)

  const on_source_progress = ({ file: { name, size_bytes }, fraction }) =>
    patch_progress({ items: [{ name, size_bytes }], item_index: 0, fraction })
  const staging_area = create_staging_area({ ...services, signal, on_source_progress })
  const params = { ...services, staging_area, signal }

  const run_job = (run_steps) => {
    job_count += 1
    return run_exclusively(async () => {
      try {
        return await run_steps()
      } finally {
        if (signal.aborted || get_state().drafts.length === 0) await staging_area.clear_files()
        job_count -= 1
        const { drafts, error_rows } = get_state()
        if (job_count === 0) patch_state(drafts.length + error_rows.length > 0 ? { phase: 'review', progress: null } : IDLE_IMPORT_STATE)
      }
    })
  }

  /** A copy of a book on the shelf, or of one of `other_drafts`, starts excluded. A removed book starts with its last title and author. */
  const apply_matches = (draft, other_drafts = []) => {
    const is_on_shelf = find_shelf_match({ storage, draft })?.hasAudio === true
    const is_repeated = other_drafts.some(({ detected_sync_key }) => detected_sync_key === draft.detected_sync_key)
    const { title, author } = (has_detected_details(draft) && find_removed_match({ storage, draft })) || draft
    return { ...draft, title, author, is_repeated, is_included: !is_on_shelf && !is_repeated }
  }

  const add_results = (results) => {
    const drafts = [...get_state().drafts]
    for (const { draft } of results) if (draft !== undefined) drafts.push(apply_matches(draft, drafts))
    patch_state({ drafts, error_rows: [...get_state().error_rows, ...results.flatMap(({ error_row }) => error_row ?? [])] }, DEFERRED)
  }

  const choose_candidates = async (candidates) => {
    const free_bytes = await file_system.get_free_bytes()
    if (signal.aborted) return []
    const indexes = await new Promise((resolve) => {
      resolve_checklist = resolve
      const rows = candidates.map(({ files, ...fields }) => ({ ...fields, file_count: files.length }))
      patch_state({ phase: 'choosing', checklist: { id: create_uuid(), candidates: rows, free_bytes } })
    })
    return candidates.filter((candidate, index) => indexes.has(index))
  }

  const add_sources = ({ sources }) => {
    if (get_state().phase === 'idle' || get_state().phase === 'review') patch_state({ phase: 'scanning' })
    return run_job(async () => {
      try {
        patch_state({ phase: 'scanning', progress: null })
        await stage_selection({
          ...params,
          sources,
          choose_candidates,
          on_files: (items) => start_progress({ phase: 'copying', items }),
          on_progress: ({ file_index, fraction }) => patch_progress({ item_index: file_index, fraction }),
          on_staged: () => patch_state({ progress: null }, DEFERRED),
          on_results: add_results
        })
      } catch (error) {
        add_results([{ error_row: create_error_row({ name: sources[0].name, error, other_file_count: sources.length - 1 }) }])
      }
      // Access that cannot be released ends with the process.
      await document_picker.release_sources({ sources }).catch(() => {})
    })
  }

  const choose_books = ({ indexes }) => {
    if (get_state().phase === 'choosing') patch_state({ phase: 'scanning', checklist: null, progress: null })
    resolve_checklist?.(new Set(indexes))
  }

  const merge_books = ({ draft_ids }) => {
    const { drafts } = get_state()
    const merged_draft = apply_matches(merge_drafts({ clock, drafts: drafts.filter(({ id }) => draft_ids.includes(id)) }))
    const remaining_drafts = drafts.filter(({ id }) => id === merged_draft.id || !draft_ids.includes(id))
    patch_state({ drafts: remaining_drafts.map((draft) => draft.id === merged_draft.id ? merged_draft : draft), has_edits: true })
  }

  const split_book = ({ draft_id, track_groups }) => {
    const { drafts } = get_state()
    const parts = split_draft({ clock, draft: drafts.find(({ id }) => id === draft_id), track_groups }).map((part) => apply_matches(part))
    patch_state({ drafts: drafts.flatMap((draft) => draft.id === draft_id ? parts : draft), has_edits: true })
    return run_job(async () => {
      for (const { id, tracks, sidecar_image } of parts) {
        if (signal.aborted) return
        const cover = await stage_cover({ ...params, tracks, images: sidecar_image === null ? [] : [sidecar_image] })
        if (cover.cover_path !== null) patch_state({ drafts: patch_drafts(id, cover) }, DEFERRED)
      }
    })
  }

  const list_included_drafts = () => get_state().drafts.filter(({ is_included }) => is_included)

  /** A draft whose commit fails stays in review with its edits. */
  const commit_review = async () => {
    const drafts = list_included_drafts()
    const { commits, error_rows, retry_drafts } = await commit_drafts({ ...params, drafts, on_progress: patch_progress })
    patch_state({ drafts: retry_drafts, error_rows, has_edits: retry_drafts.length > 0 }, DEFERRED)
    return commits
  }

  const confirm_import = async () => {
    const items = list_included_drafts().map(({ title, size_bytes }) => ({ name: title, size_bytes }))
    if (get_state().phase !== 'review' || items.length === 0) return { commits: [], is_cancelled: false }
    start_progress({ phase: 'saving', items })
    return { commits: await run_job(commit_review), is_cancelled: signal.aborted }
  }

  const cancel_import = () => {
    patch_state(IDLE_IMPORT_STATE)
    abort_controller.abort()
    choose_books({ indexes: [] })
    return run_job(() => {})
  }

  return {
    add_sources,
    choose_books,
    merge_books,
    split_book,
    confirm_import,
    cancel_import,
    edit_book: ({ draft_id, ...fields }) => patch_state({ drafts: patch_drafts(draft_id, fields), has_edits: true }),
    set_book_included: ({ draft_id, is_included }) => patch_state({ drafts: patch_drafts(draft_id, { is_included }) })
  }
}
