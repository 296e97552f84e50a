// Ratings. Every save appends an entry, and a book shows its latest one.

import { v4 as create_uuid } from 'uuid'
import { z } from 'zod'

import { get_timestamp } from '#app/common/clock.js'
import { create_optional_text_schema } from '#app/common/text-input.js'

import { require_book } from './require-book.js'

export const STAR_STEP = 0.5
export const MAX_STARS = 5
export const MAX_REVIEW_LENGTH = 5000

export const rating_input_schema = z.object({
  stars: z.number().min(STAR_STEP, 'Choose a rating, from half a star to five').max(MAX_STARS).multipleOf(STAR_STEP),
  review: create_optional_text_schema(MAX_REVIEW_LENGTH)
})

/** `stars` and `review` are the output of `rating_input_schema`. */
export const rate_book = ({ storage, clock, book_id, stars, review }) => {
  const book = require_book({ storage, book_id })
  storage.ratings.update(book_id, (ratings) => [...ratings, {
    id: create_uuid(),
    bookId: book_id,
    originalBookId: book_id,
    bookTitle: book.title,
    bookAuthor: book.author,
    stars,
    review,
    ratedAt: get_timestamp(clock),
    removed: false
  }])
}
