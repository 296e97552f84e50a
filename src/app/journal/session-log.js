// The log of finished listening sessions.

/** Stores each of `sessions` whose id is not stored yet, with one write per month. */
export const append_sessions = ({ storage, sessions }) => {
  const get_month = (session) => session.startedAt.slice(0, 7)
  for (const month of new Set(sessions.map(get_month))) {
    const stored_sessions = storage.sessions.get(month)
    const stored_ids = new Set(stored_sessions.map((session) => session.id))
    const new_sessions = sessions.filter((session) => get_month(session) === month && !stored_ids.has(session.id))
    if (new_sessions.length > 0) storage.sessions.set(month, [...stored_sessions, ...new_sessions])
  }
}
