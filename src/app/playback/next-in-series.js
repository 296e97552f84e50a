import { sort_by } from '#app/common/collections.js'

const normalize_series = (series) => series.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim()

/** Returns the book of the same series with the next higher index, or null. Among copies, one with audio comes first. */
export const find_next_in_series = ({ books, book }) => {
  if (!book.series || book.seriesIndex === null) return null
  const series = normalize_series(book.series)
  const series_books = books.filter((other) => other.series && normalize_series(other.series) === series)
  const later_books = series_books.filter((other) => other.seriesIndex > book.seriesIndex)
  return sort_by(sort_by(later_books, (other) => Number(!other.hasAudio)), (other) => other.seriesIndex)[0] ?? null
}
