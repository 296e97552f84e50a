// The figures of the Statistics segment. Weeks and months are local time, and are
// derived from UTC timestamps on each read, so they follow a change of time zone.

import { addWeeks } from 'date-fns/addWeeks'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'

import { sum_by } from '#app/common/collections.js'
import { clamp_fraction } from '#app/common/ranges.js'

import { list_recent_sessions, sum_listening_by_book } from './session-log.js'

const CHART_WEEK_COUNT = 12

/** Returns the part of the listening time of `session` before `time_ms`, spread evenly over its span. */
const get_listened_ms_before = ({ session, time_ms }) => {
  const start_ms = Date.parse(session.startedAt)
  // A clock that was set back during a session leaves a span shorter than its listening time.
  const span_ms = Math.max(Date.parse(session.endedAt) - start_ms, session.listenedMs, 1)
  return Math.round(session.listenedMs * clamp_fraction((time_ms - start_ms) / span_ms))
}

/** Returns `{ start_ms, listened_ms }` for the 12 weeks, from Monday, that end with the week of `time_ms`. */
export const list_weekly_listening = ({ storage, time_ms }) => {
  const get_week_start = (week_index) => startOfISOWeek(addWeeks(time_ms, week_index - CHART_WEEK_COUNT + 1))
  // A session that started in the week before the chart can reach into it.
  const sessions = list_recent_sessions({ storage, date: get_week_start(-1) })
  const boundaries = Array.from({ length: CHART_WEEK_COUNT + 1 }, (_, week_index) => {
    const start_ms = get_week_start(week_index).getTime()
    return { start_ms, cumulative_ms: sum_by(sessions, (session) => get_listened_ms_before({ session, time_ms: start_ms })) }
  })
  return boundaries.slice(0, -1)
    .map(({ start_ms, cumulative_ms }, index) => ({ start_ms, listened_ms: boundaries[index + 1].cumulative_ms - cumulative_ms }))
}

/** Returns `{ book_id, listened_ms }` for every book that was listened to, removed ones included, longest first. */
export const list_book_listening = ({ storage }) => [...sum_listening_by_book({ storage })]
  .map(([book_id, listened_ms]) => ({ book_id, listened_ms }))
  .filter(({ listened_ms }) => listened_ms > 0)
  .sort((left, right) => right.listened_ms - left.listened_ms)

/**
 * Returns a Map from year to its monthly counts of completions; `completion_lists` holds one array per book.
 * The year of `today` is always present, without its empty future months.
 */
export const count_completions_by_month = ({ completion_lists, today }) => {
  const current_counts = Array(12).fill(0)
  const counts_by_year = new Map([[today.getFullYear(), current_counts]])
  for (const { finishedAt } of completion_lists.flat()) {
    const date = new Date(finishedAt)
    const year = date.getFullYear()
    if (!counts_by_year.has(year)) counts_by_year.set(year, Array(12).fill(0))
    counts_by_year.get(year)[date.getMonth()] += 1
  }
  current_counts.length = 1 + Math.max(today.getMonth(), current_counts.findLastIndex((count) => count > 0))
  return counts_by_year
}

/** Returns the mean of each book's latest rating, to one decimal, or null without ratings. `rating_lists` holds one array per book. */
export const get_average_rating = (rating_lists) => {
  const rated_lists = rating_lists.filter((ratings) => ratings.length > 0)
  return rated_lists.length === 0 ? null : Math.round(10 * sum_by(rated_lists, (ratings) => ratings.at(-1).stars) / rated_lists.length) / 10
}

const has_progress = ({ book, positions }) => positions.get(book.id)?.positionMs > 0

/** `positions` is the table. */
export const count_books_in_progress = ({ books, positions }) =>
  books.filter((book) => book.status === 'inProgress' && has_progress({ book, positions })).length

/** The position of a finished book is at its end, so it is not read. */
export const count_books_not_started = ({ books, positions }) =>
  books.filter((book) => book.status !== 'finished' && !has_progress({ book, positions })).length
