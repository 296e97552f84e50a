// Completions: one record per finished listen. A book's `finishedAt` is that of its latest one.

import { sort_by } from '#app/common/collections.js'

// A device dates its Completion up to a few seconds before it stores the last position of that listen.
const SAME_FINISH_TOLERANCE_MS = 10_000

export const is_same_finish_time = (timestamp, other_timestamp) =>
  Math.abs(Date.parse(timestamp) - Date.parse(other_timestamp)) <= SAME_FINISH_TOLERANCE_MS

const store_completions = ({ storage, book_id, completions }) => {
  const sorted_completions = sort_by(completions, (completion) => completion.finishedAt)
  if (completions.length > 0) storage.completions.set(book_id, sorted_completions)
  else storage.completions.remove(book_id)
  if (storage.books.get(book_id) !== null) storage.books.patch(book_id, { finishedAt: sorted_completions.at(-1)?.finishedAt ?? null })
}

/** Idempotent by `completion_id`. */
export const append_completion = ({ storage, book, completion_id, finished_at }) => {
  const completions = [...storage.completions.get(book.id)]
  if (!completions.some(({ id }) => id === completion_id)) {
    const book_fields = { bookId: book.id, originalBookId: book.id, bookTitle: book.title, bookAuthor: book.author }
    completions.push({ id: completion_id, ...book_fields, finishedAt: finished_at })
  }
  store_completions({ storage, book_id: book.id, completions })
}

/** `book_id` is the completion's `originalBookId`, so this also works for a removed book. */
export const set_completion_date = ({ storage, book_id, completion_id, finished_at }) => {
  const completions = storage.completions.get(book_id)
    .map((entry) => entry.id === completion_id ? { ...entry, finishedAt: finished_at } : entry)
  store_completions({ storage, book_id, completions })
}

export const delete_completion = ({ storage, book_id, completion_id }) => {
  store_completions({ storage, book_id, completions: storage.completions.get(book_id).filter(({ id }) => id !== completion_id) })
}
