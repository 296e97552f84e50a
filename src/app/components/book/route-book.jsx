import { useEffect, useState } from 'react'
import { useNavigate, useParams } from 'react-router-native'

import { Placeholder } from '#app/components/common/placeholder.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useScreenActive } from '#app/hooks/use-screen-active.js'
import { useRecord } from '#app/hooks/use-storage.js'

/** Renders `screen` with the `book` that the route names, and leaves the screen when that book is removed. */
export const RouteBook = ({ screen: Screen }) => {
  const navigate = useNavigate()
  const book = useRecord('books', useParams().book_id)
  const [was_present] = useState(book !== null)
  const should_leave = useScreenActive() && was_present && book === null

  useEffect(() => { if (should_leave) navigate(-1) }, [should_leave, navigate])

  if (book !== null) return <Screen book={book} />
  return (
    <Page has_back_button>
      {!was_present && <Placeholder title='Book not found' message='This book is no longer on your shelf. Its ratings stay in your Journal.' />}
    </Page>
  )
}
