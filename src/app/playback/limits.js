// The values that the listener can choose from.

import { clamp_number } from '#app/common/ranges.js'

export const MIN_SPEED_TENTHS = 5
export const MAX_SPEED_TENTHS = 30

/** Speeds are integer tenths wherever they are compared, because 0.1 has no exact binary form. */
export const SPEEDS_TENTHS = Array.from({ length: MAX_SPEED_TENTHS - MIN_SPEED_TENTHS + 1 }, (_, index) => MIN_SPEED_TENTHS + index)

export const SKIP_INTERVALS_SEC = [5, 10, 15, 30, 45, 60, 90]

export const SLEEP_DURATIONS_MIN = [5, 10, 15, 20, 30, 45, 60, 90, 120]

export const END_OF_CHAPTER = 'endOfChapter'

/** Returns the supported speed nearest to `speed`. */
export const normalize_speed = (speed) => clamp_number(Math.round(speed * 10), { min: MIN_SPEED_TENTHS, max: MAX_SPEED_TENTHS }) / 10

export const get_book_speed = ({ book, settings }) => normalize_speed(book.speed ?? settings.defaultSpeed)
