/** Copies the title and author of `book`, and `fields`, into its ratings and completions. Each schema drops the fields that it lacks. */
export const patch_history = ({ storage, book, fields }) => {
  for (const table of [storage.ratings, storage.completions]) {
    const entries = table.get(book.id).map((entry) => ({ ...entry, bookTitle: book.title, bookAuthor: book.author, ...fields }))
    // An unreadable record also reads as empty, and so is left as it is.
    if (entries.length > 0) table.set(book.id, entries)
  }
}
