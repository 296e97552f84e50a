// The entries of the History and Notes segments, newest first, and their search.

import { isSameDay } from 'date-fns/isSameDay'

import { group_by, sort_by } from '#app/common/collections.js'
import { create_text_matcher } from '#app/common/text-search.js'
import { fold_text } from '#shared/fold-text.js'

import { get_journal_book } from './journal-books.js'

const sort_newest_first = (entries) => sort_by(entries, (entry) => entry.timestamp).reverse()

const list_completion_entries = (completions) => sort_by(completions, (completion) => completion.finishedAt).map((completion, index) => (
  { id: completion.id, book_id: completion.originalBookId, timestamp: completion.finishedAt, completion, listen_number: index + 1 }
))

/**
 * Returns `{ id, book_id, timestamp, completion?, listen_number?, rating?, text? }` entries. The first rating on the day
 * of a completion shares that completion's entry. Both parameters hold one array per book.
 */
export const list_history_entries = ({ completion_lists, rating_lists }) => {
  const entries = completion_lists.flatMap(list_completion_entries)
  const entries_by_book = group_by(entries, (entry) => entry.book_id)
  for (const rating of rating_lists.flat()) {
    const shared_entry = entries_by_book.get(rating.originalBookId)
      ?.findLast((entry) => !entry.rating && isSameDay(entry.timestamp, rating.ratedAt))
    if (shared_entry) Object.assign(shared_entry, { rating, text: rating.review })
    else entries.push({ id: rating.id, book_id: rating.originalBookId, timestamp: rating.ratedAt, rating, text: rating.review })
  }
  return sort_newest_first(entries)
}

/** Returns `{ id, book_id, timestamp, kind, note, text }` entries. Both parameters hold one array per book. */
export const list_note_entries = ({ bookmark_lists, quote_lists }) => {
  const build_entry = ({ kind, note, text }) => ({ id: note.id, book_id: note.bookId, timestamp: note.createdAt, kind, note, text })
  return sort_newest_first([
    ...bookmark_lists.flat().map((note) => build_entry({ kind: 'bookmark', note, text: note.note })),
    ...quote_lists.flat().map((note) => build_entry({ kind: 'quote', note, text: note.text }))
  ])
}

/** Returns a function from a query to the `entries` whose text, book title or author match. It builds its index at the first query. */
export const create_entry_search = ({ storage, entries }) => {
  let folded_texts = null
  return (query) => {
    if (query.trim() === '') return entries
    folded_texts ??= entries.map(({ book_id, text }) => {
      const { title, author } = get_journal_book({ storage, book_id })
      return fold_text([text, title, author].join('\n'))
    })
    const is_match = create_text_matcher(query)
    return entries.filter((_, index) => is_match(folded_texts[index]))
  }
}
