// The observable state of the importer.

import { create_emitter } from '#app/common/emitter.js'

// Progress and results arrive once per chunk or file, far more often than a screen can draw them.
const NOTIFICATION_INTERVAL_MS = 100

export const IDLE_IMPORT_STATE = {
  /** `idle`, `scanning`, `choosing`, `copying`, `review` or `saving`. */
  phase: 'idle',
  /** While choosing: `{ id, candidates: [{ title, directory, file_count, size_bytes }], free_bytes }`. */
  checklist: null,
  /** `{ items: [{ name, size_bytes, directory_name? }], item_index, fraction }`, where `fraction` is of the current item. */
  progress: null,
  drafts: [],
  error_rows: [],
  has_edits: false
}

export const create_import_state = () => {
  const emitter = create_emitter()
  let state = IDLE_IMPORT_STATE
  let timer = null

  const notify_listeners = () => {
    clearTimeout(timer)
    timer = null
    emitter.emit(state)
  }

  return {
    get_state: () => state,
    subscribe: emitter.subscribe,
    /** With `is_deferred`, listeners are notified at the next interval. */
    patch_state: (fields, { is_deferred = false } = {}) => {
      state = { ...state, ...fields }
      if (is_deferred) timer ??= setTimeout(notify_listeners, NOTIFICATION_INTERVAL_MS)
      else notify_listeners()
    }
  }
}
