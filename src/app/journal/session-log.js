// The log of finished listening sessions, and the summary that makes its totals cheap to read.
// The summary never covers a month while that month is written, so it is right after a kill at any point.

import { filter_new_records, group_by } from '#app/common/collections.js'

const get_month = (timestamp) => timestamp.slice(0, 7)

/** Returns the session in progress, unless the log already has it, as an array of at most one. */
const list_open_sessions = ({ storage }) => {
  const session = storage.open_session.get()
  if (session === null) return []
  return filter_new_records({ records: [session], stored_records: storage.sessions.get(get_month(session.startedAt)) })
}

/** Returns every session by month, and last the one in progress. */
export const list_sessions = ({ storage }) =>
  [...storage.sessions.list_ids().sort().flatMap((month) => storage.sessions.get(month)), ...list_open_sessions({ storage })]

/** Returns the sessions that started in the UTC month of `date` or later, and the one in progress. */
export const list_recent_sessions = ({ storage, date }) => {
  const first_month = get_month(date.toISOString())
  const months = storage.sessions.list_ids().filter((month) => month >= first_month)
  return [...months.flatMap((month) => storage.sessions.get(month)), ...list_open_sessions({ storage })]
}

/** Adds `open_sessions`, and those of `months` that the summary lacks, to the summary's totals. */
const extend_totals = ({ storage, months, open_sessions = [] }) => {
  const summary = storage.session_summary.get()
  const totals = new Map(summary.listenedMsByBook)
  const sessions = months.filter((month) => !summary.months.includes(month)).flatMap((month) => storage.sessions.get(month))
  for (const { bookId, listenedMs } of [...sessions, ...open_sessions]) totals.set(bookId, (totals.get(bookId) ?? 0) + listenedMs)
  return totals
}

/** Returns a Map from book id to all of its listening time. */
export const sum_listening_by_book = ({ storage }) =>
  extend_totals({ storage, months: storage.sessions.list_ids(), open_sessions: list_open_sessions({ storage }) })

/** Extends the summary to every month except `open_month`, which later sessions are likely to join. */
const update_summary = ({ storage, open_month }) => {
  const months = storage.sessions.list_ids().filter((month) => month !== open_month)
  if (months.length === storage.session_summary.get().months.length) return
  storage.session_summary.set({ months, listenedMsByBook: [...extend_totals({ storage, months })] })
}

/** Stores `sessions`, with one write per month. Of two with one id the longer stays, because an export can hold a session in progress. */
export const append_sessions = ({ storage, sessions }) => {
  let open_month = null
  for (const [month, month_sessions] of group_by(sessions, (session) => get_month(session.startedAt))) {
    const sessions_by_id = new Map(storage.sessions.get(month).map((session) => [session.id, session]))
    const new_sessions = month_sessions.filter(({ id, listenedMs }) => listenedMs > (sessions_by_id.get(id)?.listenedMs ?? -1))
    if (new_sessions.length === 0) continue
    for (const session of new_sessions) sessions_by_id.set(session.id, session)
    if (storage.session_summary.get().months.includes(month)) storage.session_summary.remove()
    storage.sessions.set(month, [...sessions_by_id.values()])
    open_month = month
  }
  if (open_month !== null) update_summary({ storage, open_month })
}
