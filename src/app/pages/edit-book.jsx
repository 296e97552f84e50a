import { useMemo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { CoverEditor } from '#app/components/book/cover-editor.jsx'
import { RouteBook } from '#app/components/book/route-book.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { FormPage } from '#app/components/layout/form-page.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useCommand } from '#app/hooks/use-command.js'
import { useZodForm } from '#app/hooks/use-zod-form.js'
import { create_book_details_schema } from '#app/library/book-details.js'
import { save_book_details } from '#app/library/edit-book.js'
import { SPACE } from '#app/styles/metrics.js'

const FIELD_LABELS = {
  title: 'Title',
  author: 'Author',
  narrator: 'Narrator',
  series: 'Series',
  seriesIndex: 'Series index',
  year: 'Year',
  description: 'Description'
}

// The two number fields share a row until large text makes them wider.
const NUMBER_FIELD_WIDTH_PT = 128

const EditBook = ({ book }) => {
  const navigate = useNavigate()
  const run_command = useCommand()
  const { clock } = useAppContext()
  const number_field_style = { flexGrow: 1, flexShrink: 1, flexBasis: NUMBER_FIELD_WIDTH_PT * useWindowDimensions().fontScale }

  const { form, get_field_props, submit_form } = useZodForm({
    schema: useMemo(() => create_book_details_schema({ clock }), [clock]),
    initial_values: Object.fromEntries(Object.keys(FIELD_LABELS).map((name) => [name, String(book[name] ?? '')])),
    on_submit: async (details) => {
      if ((await run_command(save_book_details, { book_id: book.id, details })).is_ok) navigate(-1)
    }
  })

  const get_input_props = (name) => ({ ...get_field_props(name), label: FIELD_LABELS[name] })

  return (
    <FormPage title='Edit book' form={form} on_save={submit_form}>
      <CoverEditor book={book} />
      {['title', 'author', 'narrator', 'series'].map((name) => (
        <TextField key={name} {...get_input_props(name)} autoCapitalize='words' autoCorrect={false} />
      ))}
      <View style={styles.row}>
        <TextField {...get_input_props('seriesIndex')} inputMode='decimal' style={number_field_style} />
        <TextField {...get_input_props('year')} inputMode='numeric' style={number_field_style} />
      </View>
      <TextField {...get_input_props('description')} multiline />
    </FormPage>
  )
}

export const EditBookPage = () => <RouteBook screen={EditBook} />

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md }
})
