// The searchable, virtualized list that History and Notes share.

import { useDeferredValue, useMemo, useState } from 'react'
import { FlatList, ScrollView, StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { Placeholder } from '#app/components/common/placeholder.jsx'
import { SearchField } from '#app/components/common/text-field.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { create_entry_search } from '#app/journal/entries.js'
import { ROUTES } from '#app/routes.js'

/** `Row` receives `entry` and `previous_entry`. `placeholder` holds the `Placeholder` props of an empty list. */
export const EntryList = ({ entries, Row, search_label, placeholder }) => {
  const { storage } = useAppContext()
  const navigate = useNavigate()
  const content_style = [styles.content, usePageLayout().margin_style]
  const [query, set_query] = useState('')
  const deferred_query = useDeferredValue(query)
  const search_entries = useMemo(() => create_entry_search({ storage, entries }), [storage, entries])
  const matches = useMemo(() => search_entries(deferred_query), [search_entries, deferred_query])

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={content_style}>
        <Placeholder {...placeholder}>
          <Button label='Go to Shelf' variant='primary' on_press={() => navigate(ROUTES.shelf, { replace: true })} />
        </Placeholder>
      </ScrollView>
    )
  }

  return (
    <FlatList
      data={matches}
      renderItem={({ item, index }) => <Row entry={item} previous_entry={matches[index - 1]} />}
      windowSize={9}
      keyboardShouldPersistTaps='handled'
      ListHeaderComponent={<SearchField label={search_label} value={query} on_change={set_query} />}
      ListEmptyComponent={<Placeholder title='Nothing found' message='Try fewer words, or a title or an author.' />}
      contentContainerStyle={content_style}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: 12 }
})
