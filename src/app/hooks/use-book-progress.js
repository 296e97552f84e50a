import { get_progress_fraction } from '#app/library/progress-display.js'
import { get_book_speed } from '#app/playback/limits.js'

import { useTableValue } from './use-storage.js'

/** Returns the stored `position_ms` of `book`, its `fraction` from 0 to 1, and the `speed` that the book plays at. */
export const useBookProgress = (book) => {
  const position_ms = useTableValue('positions', (table) => table.get(book.id)?.positionMs ?? 0)
  const speed = useTableValue('settings', (table) => get_book_speed({ book, settings: table.get() }))
  return { position_ms, speed, fraction: get_progress_fraction({ book, position_ms }) }
}
