import { useState } from 'react'
import { useParams } from 'react-router-native'

import { Placeholder } from '#app/components/common/placeholder.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useLeaveScreen } from '#app/hooks/use-leave-screen.js'
import { useRecord } from '#app/hooks/use-storage.js'

/** Renders `screen` with the `book` that the route names, and leaves the screen when that book is removed. */
export const RouteBook = ({ screen: Screen }) => {
  const book = useRecord('books', useParams().book_id)
  const [was_present] = useState(book !== null)
  useLeaveScreen(was_present && book === null)

  if (book !== null) return <Screen book={book} />
  return (
    <Page has_back_button>
      {!was_present && (
        <Placeholder title='Book not found' message='This book is no longer on your shelf. Its ratings stay in your Journal.' />
      )}
    </Page>
  )
}
