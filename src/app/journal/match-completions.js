// Sync gives each device its own Completion of one finish, so a restore matches those by book and time instead of by id.
// A synced Completion is dated by the move to the end, while the original can have a date that the listener chose.

import { is_same_finish_time } from './completions.js'

/** Returns when `book` moved to its end, if `completion` is of that finish, and otherwise null. */
const get_move_time = ({ book, position, completion }) =>
  book?.status === 'finished' && book.finishedAt === completion.finishedAt ? position?.updatedAt : null

/**
 * `completions` are those of `library_export` whose id is not stored, with local book ids.
 * Returns the `new_completions` among them, and the `replaced_ids` of stored ones that they date better.
 */
export const match_completions = ({ storage, library_export, get_local_id, completions }) => {
  const exported_ids = new Set(library_export.completions.map((completion) => completion.id))
  const books_by_id = new Map(library_export.books.map((book) => [get_local_id(book.id), book]))
  const positions_by_id = new Map(library_export.positions.map((position) => [get_local_id(position.bookId), position]))
  const new_completions = []
  const replaced_ids = new Set()

  for (const completion of completions) {
    const book_id = completion.originalBookId
    const stored_completions = storage.completions.get(book_id).filter(({ id }) => !exported_ids.has(id))
    const stored_records = { book: storage.books.get(book_id), position: storage.positions.get(book_id) }
    const stored_times = stored_completions.flatMap((entry) => [entry.finishedAt, get_move_time({ ...stored_records, completion: entry })])
    if (stored_times.some((timestamp) => is_same_finish_time(timestamp, completion.finishedAt))) continue

    new_completions.push(completion)
    const move_time = get_move_time({ book: books_by_id.get(book_id), position: positions_by_id.get(book_id), completion })
    for (const { id, finishedAt } of stored_completions) if (is_same_finish_time(finishedAt, move_time)) replaced_ids.add(id)
  }
  return { new_completions, replaced_ids }
}
