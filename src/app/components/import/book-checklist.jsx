// The books found in a directory or ZIP, to choose from before anything is copied.

import { memo, useCallback, useMemo, useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { sum_by } from '#app/common/collections.js'
import { format_bytes, format_count, format_integer } from '#app/common/format.js'
import { create_text_matcher } from '#app/common/text-search.js'
import { Button } from '#app/components/common/button.jsx'
import { ErrorText } from '#app/components/common/notice.jsx'
import { SearchField } from '#app/components/common/text-field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { CheckboxRow } from '#app/components/common/toggles.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useImporter } from '#app/hooks/use-importer.js'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { create_space_error, has_space } from '#app/importer/limits.js'
import { SPACE } from '#app/styles/metrics.js'
import { fold_text } from '#shared/fold-text.js'

import { ImportFooter } from './import-footer.jsx'

// A shorter list fits on one screen.
const SEARCH_MIN_BOOK_COUNT = 12

const CandidateRow = memo(function CandidateRow ({ row: { index, title, directory, file_count, size_bytes }, is_checked, on_change }) {
  return (
    <>
      <Divider />
      <CheckboxRow
        title={title}
        description={[...directory.slice(1), format_count(file_count, 'file')].join(' · ')}
        value={format_bytes(size_bytes)}
        is_checked={is_checked}
        on_change={(is_checked) => on_change({ indexes: [index], is_checked })}
      />
    </>
  )
})

/** Other props go to `Page`. */
export const BookChecklist = ({ checklist: { candidates, free_bytes }, ...page_props }) => {
  const importer = useImporter()
  const { margin_style } = usePageLayout()
  const [query, set_query] = useState('')
  const [checked_indexes, set_checked_indexes] = useState(() => new Set(candidates.keys()))

  const all_rows = useMemo(() => candidates.map((candidate, index) => (
    { ...candidate, index, search_text: fold_text([...candidate.directory.slice(1), candidate.title].join(' ')) }
  )), [candidates])
  const is_match = create_text_matcher(query)
  const rows = all_rows.filter(({ search_text }) => is_match(search_text))
  const are_all_checked = rows.every(({ index }) => checked_indexes.has(index))

  const set_checked = useCallback(({ indexes, is_checked }) => set_checked_indexes((previous_indexes) => {
    const next_indexes = new Set(previous_indexes)
    for (const index of indexes) next_indexes[is_checked ? 'add' : 'delete'](index)
    return next_indexes
  }), [])

  const space = { size_bytes: sum_by([...checked_indexes], (index) => candidates[index].size_bytes), free_bytes }
  const is_too_large = checked_indexes.size > 0 && !has_space(space)
  const summary = `${format_integer(checked_indexes.size)} chosen · ${format_bytes(space.size_bytes)} of ${format_bytes(free_bytes)} free`

  const header = (
    <View style={styles.header}>
      <Text color='text_muted'>Choose the books to copy. You can fix their details next.</Text>
      {candidates.length >= SEARCH_MIN_BOOK_COUNT && <SearchField label='Search these books' value={query} on_change={set_query} />}
      <View style={styles.count_row}>
        <Text role='heading' aria-level={2} variant='label' color='text_muted' style={styles.count}>
          {`${format_count(rows.length, 'book')} found`}
        </Text>
        <Button
          variant='plain'
          label={are_all_checked ? 'Select none' : 'Select all'}
          is_disabled={rows.length === 0}
          on_press={() => set_checked({ indexes: rows.map(({ index }) => index), is_checked: !are_all_checked })}
        />
      </View>
    </View>
  )

  const footer = (
    <>
      {is_too_large && <ErrorText message={create_space_error(space).message} />}
      <ImportFooter
        summary={!is_too_large && summary}
        label={checked_indexes.size === 0 ? 'Skip these books' : 'Continue'}
        variant={checked_indexes.size === 0 ? 'outline' : 'primary'}
        is_disabled={is_too_large}
        on_press={() => importer.choose_books({ indexes: checked_indexes })}
      />
    </>
  )

  return (
    <Page {...page_props} is_scrollable={false} footer={footer}>
      <FlatList
        data={rows}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item }) => <CandidateRow row={item} is_checked={checked_indexes.has(item.index)} on_change={set_checked} />}
        ListHeaderComponent={header}
        initialNumToRender={20}
        windowSize={7}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={margin_style}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm },
  count_row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -SPACE.sm },
  count: { flexGrow: 1, flexShrink: 1 }
})
