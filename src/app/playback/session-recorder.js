// Accumulates listening time into the open session, and moves closed sessions to the journal.

import { v4 as create_uuid } from 'uuid'

import { format_timestamp } from '#app/common/clock.js'
import { append_sessions } from '#app/journal/session-log.js'

// Progress events are at most 2 s apart, so a force-quit loses less than 5 s.
const CHECKPOINT_INTERVAL_MS = 2500
// A longer difference between the wall clock and the audio is a silent interruption or a clock change.
const MAX_GAP_MS = 10_000

/** Runs at start-up: closes the session that a force-quit left open. */
export const recover_open_session = ({ storage }) => {
  const session = storage.open_session.get()
  if (session === null) return
  append_sessions({ storage, sessions: [session] })
  storage.open_session.remove()
}

export const create_session_recorder = ({ storage, clock, try_write }) => {
  let session = null
  let checkpointed_ms = 0
  // Sessions stay here until a write succeeds, including one whose recovery failed.
  let closed_sessions = [storage.open_session.get()].filter(Boolean)

  const store_closed_sessions = () => try_write(() => {
    append_sessions({ storage, sessions: closed_sessions })
    closed_sessions = []
    if (storage.open_session.get()?.id !== session?.id) storage.open_session.remove()
  }, { retry_key: 'sessions' })

  if (closed_sessions.length > 0) store_closed_sessions()

  const close_session = () => {
    if (session === null) return
    closed_sessions.push(session)
    session = null
    checkpointed_ms = 0
    store_closed_sessions()
  }

  const add_listening_time = ({ book_id, speed, listened_ms }) => {
    if (listened_ms === 0) return
    const start_ms = clock.get_time_ms() - listened_ms
    if (session !== null && (session.speed !== speed || Math.abs(start_ms - Date.parse(session.endedAt)) > MAX_GAP_MS)) close_session()
    session ??= { id: create_uuid(), bookId: book_id, startedAt: format_timestamp(start_ms), listenedMs: 0, speed }

    const listenedMs = session.listenedMs + listened_ms
    const end_ms = Math.max(start_ms + listened_ms, Date.parse(session.startedAt) + listenedMs)
    session = { ...session, listenedMs, endedAt: format_timestamp(end_ms) }
    if (listenedMs - checkpointed_ms < CHECKPOINT_INTERVAL_MS) return
    checkpointed_ms = listenedMs
    try_write(() => storage.open_session.set(session))
  }

  return { add_listening_time, close_session }
}
