// Merges a validated export into the library. The plan is derived from what is stored and every
// step is idempotent, so a second run completes an interrupted restore and otherwise changes nothing.

import { filter_new_records, group_by, sort_by, sum_by } from '#app/common/collections.js'
import { yield_thread } from '#app/common/yield-thread.js'

import { match_books } from './match-books.js'
import { match_completions } from './match-completions.js'
import { add_book, classify_position, is_book_updated, merge_book, repair_book } from './restore-book.js'
import { append_sessions, list_sessions } from './session-log.js'

// How long a restore may block the thread before progress is painted and playback events are handled.
const TIME_SLICE_MS = 250

const plan_books = ({ storage, playback, library_export, get_local_id }) => {
  const [tracks, chapters, positions] = ['tracks', 'chapters', 'positions']
    .map((name) => group_by(library_export[name], (record) => record.bookId))
  const entries = library_export.books.map((exported_book) => ({
    storage,
    playback,
    exported_book,
    book_id: get_local_id(exported_book.id),
    tracks: sort_by(tracks.get(exported_book.id) ?? [], (track) => track.order),
    chapters: sort_by(chapters.get(exported_book.id) ?? [], (chapter) => chapter.startMs),
    position: positions.get(exported_book.id)?.[0]
  }))
  const is_new = (entry) => storage.books.get(entry.book_id) === null
  const matched_entries = entries.filter((entry) => !is_new(entry))
  const returning_count = entries.filter((entry) => is_new(entry) && storage.removed_books.has(entry.book_id)).length
  return {
    add_steps: entries.map((entry) => () => is_new(entry) ? add_book(entry) : repair_book(entry)),
    merge_steps: entries.map((entry) => () => merge_book(entry)),
    counts: {
      new_books: entries.length - matched_entries.length - returning_count,
      returning_books: returning_count,
      updated_books: matched_entries.filter(is_book_updated).length,
      older_positions: matched_entries.filter((entry) => classify_position(entry) === 'older').length
    }
  }
}

/** Returns the `counts` of what restoring `library_export` would add, and the `steps` that write it. It writes nothing itself. */
export const plan_restore = ({ storage, playback, library_export }) => {
  const get_local_id = match_books({ storage, library_export })
  const shelf_ids = new Set([...storage.books.list_ids(), ...library_export.books.map((book) => get_local_id(book.id))])
  const list_new_records = (name) =>
    filter_new_records({ records: library_export[name], stored_records: storage[name].list_records().flat() })

  const link_record = (record) => ({ ...record, bookId: get_local_id(record.bookId) })
  const link_history_entry = (entry) => {
    const book_id = get_local_id(entry.originalBookId)
    return { ...entry, originalBookId: book_id, bookId: shelf_ids.has(book_id) ? book_id : null, removed: !shelf_ids.has(book_id) }
  }
  const bookmarks = list_new_records('bookmarks').map(link_record)
  const quotes = list_new_records('quotes').map(link_record)
  const stored_ms_by_id = new Map(list_sessions({ storage }).map(({ id, listenedMs }) => [id, listenedMs]))
  const sessions = library_export.sessions.filter(({ id, listenedMs }) => listenedMs > (stored_ms_by_id.get(id) ?? -1)).map(link_record)
  const ratings = list_new_records('ratings').map(link_history_entry)
  const { new_completions: completions, replaced_ids } = match_completions(
    { storage, library_export, get_local_id, completions: list_new_records('completions').map(link_history_entry) }
  )
  const removed_books = library_export.removedBooks
    .filter(({ id }) => get_local_id(id) === id && !shelf_ids.has(id) && storage.removed_books.get(id) === null)

  // A book's exported order is kept unless two lists are merged, because a wrong clock can misdate its latest rating.
  const plan_appends = ({ table, records, time_field }) => [...group_by(records, (record) => record.originalBookId ?? record.bookId)]
    .map(([book_id, new_records]) => () => table.update(book_id, (stored_records) => (
      stored_records.length === 0
        ? new_records
        : sort_by([...new_records, ...stored_records.filter(({ id }) => !replaced_ids.has(id))], (record) => record[time_field])
    )))

  const books_plan = plan_books({ storage, playback, library_export, get_local_id })
  return {
    // A book is added or repaired before the records that name it, and merged after the completions that set its `finishedAt`.
    steps: [
      ...books_plan.add_steps,
      ...removed_books.map((removed_book) => () => storage.removed_books.set(removed_book.id, removed_book)),
      ...plan_appends({ table: storage.completions, records: completions, time_field: 'finishedAt' }),
      ...books_plan.merge_steps,
      ...plan_appends({ table: storage.ratings, records: ratings, time_field: 'ratedAt' }),
      ...plan_appends({ table: storage.bookmarks, records: bookmarks, time_field: 'createdAt' }),
      ...plan_appends({ table: storage.quotes, records: quotes, time_field: 'createdAt' }),
      () => append_sessions({ storage, sessions })
    ],
    counts: {
      ...books_plan.counts,
      bookmarks: bookmarks.length,
      quotes: quotes.length,
      ratings: ratings.length,
      completions: completions.length,
      removed_books: removed_books.length,
      listened_ms: sum_by(sessions, ({ id, listenedMs }) => listenedMs - (stored_ms_by_id.get(id) ?? 0))
    }
  }
}

/** `on_progress` receives the completed fraction. */
export const restore_library = async ({ storage, playback, clock, library_export, on_progress }) => {
  const { steps } = plan_restore({ storage, playback, library_export })
  let slice_start_ms = clock.get_monotonic_ms()
  for (const [index, run_step] of steps.entries()) {
    run_step()
    if (clock.get_monotonic_ms() - slice_start_ms < TIME_SLICE_MS) continue
    on_progress?.((index + 1) / steps.length)
    await yield_thread()
    slice_start_ms = clock.get_monotonic_ms()
  }
}
