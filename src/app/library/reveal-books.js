/** Clears a Shelf filter that would hide any of `commits`. */
export const reveal_books = ({ storage, commits }) => {
  const { filter } = storage.shelf_view.get()
  if (filter !== 'all' && commits.some(({ book }) => book.status !== filter)) storage.shelf_view.patch({ filter: 'all' })
}
