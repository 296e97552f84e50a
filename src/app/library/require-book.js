import { UserError } from '#app/common/user-error.js'

/** Returns the Book record of `book_id`, and throws a `UserError` when it is absent or unreadable. */
export const require_book = ({ storage, book_id }) => {
  const book = storage.books.get(book_id)
  if (book === null) throw new UserError({ code: 'book_not_found', message: 'This book is no longer on your shelf.' })
  return book
}
