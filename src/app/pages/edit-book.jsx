import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { CoverEditor } from '#app/components/book/cover-editor.jsx'
import { RouteBook } from '#app/components/book/route-book.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ErrorText } from '#app/components/common/notice.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { Page } from '#app/components/layout/page.jsx'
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

const EditBook = ({ book }) => {
  const navigate = useNavigate()
  const run_command = useCommand()
  const { clock } = useAppContext()

  const { form, get_field_props } = useZodForm({
    schema: useMemo(() => create_book_details_schema({ clock }), [clock]),
    initial_values: Object.fromEntries(Object.keys(FIELD_LABELS).map((name) => [name, String(book[name] ?? '')])),
    on_submit: async (details) => {
      if ((await run_command(save_book_details, { book_id: book.id, details })).is_ok) navigate(-1)
    }
  })

  const get_input_props = (name) => ({ ...get_field_props(name), label: FIELD_LABELS[name] })
  // An invalid field can be scrolled out of view, so the footer names it too.
  const invalid_labels = form.submitCount > 0 ? Object.keys(form.errors).map((name) => FIELD_LABELS[name]) : []

  const footer = (
    <>
      {invalid_labels.length > 0 && <ErrorText message={`Check before saving: ${invalid_labels.join(', ')}`} />}
      <Button label='Save' variant='primary' is_disabled={form.isSubmitting} on_press={form.submitForm} />
    </>
  )

  return (
    <Page title='Edit book' has_back_button has_unsaved_changes={form.dirty} footer={footer}>
      <CoverEditor book={book} />
      {['title', 'author', 'narrator', 'series'].map((name) => <TextField key={name} {...get_input_props(name)} autoCapitalize='words' autoCorrect={false} />)}
      <View style={styles.row}>
        <TextField {...get_input_props('seriesIndex')} inputMode='decimal' style={styles.column} />
        <TextField {...get_input_props('year')} inputMode='numeric' style={styles.column} />
      </View>
      <TextField {...get_input_props('description')} multiline />
    </Page>
  )
}

export const EditBookPage = () => <RouteBook screen={EditBook} />

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 }
})
