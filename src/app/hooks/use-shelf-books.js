import { useMemo } from 'react'

import { filter_books, sort_books } from '#app/library/shelf-query.js'

import { useAppContext } from './use-app-context.js'
import { usePlayback } from './use-playback.js'
import { useRecords, useTableValue } from './use-storage.js'

/** Returns all `sorted_books`, and the `visible_books` among them that match `filter` and `query`. */
export const useShelfBooks = ({ sort, filter, query }) => {
  const { storage } = useAppContext()
  const books = useRecords('books')
  const is_playing = usePlayback((state) => state.is_playing)
  // Constant during playback, so that a checkpoint neither sorts the shelf nor moves a book under the finger.
  const positions_revision = useTableValue('positions', (table) => sort === 'progress' && !is_playing ? table.get_revision() : null)

  // eslint-disable-next-line react-hooks/exhaustive-deps -- `sort_books` reads the positions table through `storage`.
  const sorted_books = useMemo(() => sort_books({ storage, books, sort }), [storage, books, sort, positions_revision])
  const visible_books = useMemo(() => filter_books({ books: sorted_books, filter, query }), [sorted_books, filter, query])
  return { sorted_books, visible_books }
}
