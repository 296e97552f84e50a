// How far the listener is in a book, as a fraction and in words.

import { format_duration } from '#app/common/format.js'

export const STATUS_LABELS = { inProgress: 'In progress', finished: 'Finished', notStarted: 'Not started' }
export const NO_AUDIO_LABEL = 'Audio not on this device'

export const get_progress_fraction = ({ book, position_ms }) =>
  book.status === 'finished' ? 1 : Math.min(1, position_ms / Math.max(1, book.durationMs))

/** Returns "Finished", the time left at `speed`, or the duration of a book at position 0. */
export const format_progress = ({ book, position_ms, speed }) => {
  if (book.status === 'finished') return 'Finished'
  return position_ms === 0 ? format_duration(book.durationMs) : `${format_duration((book.durationMs - position_ms) / speed)} left`
}
