/** Copies the title and author of `book`, and `fields`, into its ratings and completions. Each schema drops the fields that it lacks. */
export const patch_history = ({ storage, book, fields }) => {
  for (const table of [storage.ratings, storage.completions]) {
    const entries = table.get(book.id).map((entry) => ({ ...entry, bookTitle: book.title, bookAuthor: book.author, ...fields }))
    if (entries.length > 0) table.set(book.id, entries)
  }
}

/** Links the history of a removed book to `book`, which has its id. Idempotent. */
export const relink_history = ({ storage, book }) => {
  if (!storage.removed_books.has(book.id)) return
  // An incomplete removal would otherwise be repeated at start-up.
  if (storage.pending_removals.has(book.id)) storage.pending_removals.set(book.id, { step: 'files' })
  patch_history({ storage, book, fields: { bookId: book.id, removed: false } })
  storage.removed_books.remove(book.id)
}
