import { useCallback, useState } from 'react'

import { useBackPress } from './use-back-press.js'

/** Selection mode of a list of books. `selected_ids` is a Set, or null while the mode is off. */
export const useBookSelection = () => {
  const [selected_ids, set_selected_ids] = useState(null)
  const select_books = useCallback((books) => set_selected_ids(new Set(books.map((book) => book.id))), [])
  const end_selection = () => set_selected_ids(null)

  const toggle_book = useCallback((book) => set_selected_ids((ids) => {
    const next_ids = new Set(ids)
    if (!next_ids.delete(book.id)) next_ids.add(book.id)
    return next_ids
  }), [])

  useBackPress({ on_press: end_selection, is_enabled: selected_ids !== null })
  return { selected_ids, select_books, toggle_book, end_selection }
}
