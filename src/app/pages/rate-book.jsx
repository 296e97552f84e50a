import { Keyboard } from 'react-native'
import { useNavigate } from 'react-router-native'

import { format_author, format_integer } from '#app/common/format.js'
import { count_characters } from '#app/common/text-input.js'
import { RouteBook } from '#app/components/book/route-book.jsx'
import { StarInput } from '#app/components/book/star-input.jsx'
import { BookCover } from '#app/components/common/cover.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { ErrorText } from '#app/components/common/notice.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { FormPage } from '#app/components/layout/form-page.jsx'
import { useCommand } from '#app/hooks/use-command.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { useZodForm } from '#app/hooks/use-zod-form.js'
import { MAX_REVIEW_LENGTH, rate_book, rating_input_schema } from '#app/library/rate-book.js'

const RateBook = ({ book }) => {
  const navigate = useNavigate()
  const run_command = useCommand()
  const latest_rating = useRecord('ratings', book.id).at(-1)

  const { form, get_field_props, submit_form } = useZodForm({
    schema: rating_input_schema,
    initial_values: { stars: latest_rating?.stars ?? 0, review: latest_rating?.review ?? '' },
    on_submit: async (rating) => {
      if ((await run_command(rate_book, { book_id: book.id, ...rating })).is_ok) navigate(-1)
    }
  })
  const stars_field = get_field_props('stars')

  const save_rating = () => {
    // The keyboard can hide the stars and their error.
    Keyboard.dismiss()
    submit_form()
  }

  return (
    <FormPage title='Rate and review' form={form} on_save={save_rating}>
      <ListRow
        leading={<BookCover book={book} size={64} />}
        title={book.title}
        title_line_count={2}
        description={format_author(book.author)}
      />
      <StarInput value={stars_field.value} on_change={stars_field.on_change} />
      {Boolean(stars_field.error) && <ErrorText message={stars_field.error} />}
      <TextField
        {...get_field_props('review')}
        label='Review'
        multiline
        rows={9}
        placeholder='What stayed with you?'
        hint={`${format_integer(count_characters(form.values.review))} of ${format_integer(MAX_REVIEW_LENGTH)} characters`}
      />
      {latest_rating && (
        <Text variant='secondary' color='text_muted'>Saving adds a new entry. Your earlier rating stays in your history.</Text>
      )}
    </FormPage>
  )
}

export const RateBookPage = () => <RouteBook screen={RateBook} />
