// Progress, errors and the drafts under review, with the button that confirms them.

import { useEffect, useRef } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

import { sum_by } from '#app/common/collections.js'
import { format_bytes, format_count, format_integer } from '#app/common/format.js'
import { Button, ButtonRow } from '#app/components/common/button.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page, usePageLayout } from '#app/components/layout/page.jsx'
import { useToast } from '#app/hooks/use-command.js'
import { useImportField } from '#app/hooks/use-importer.js'
import { useKeyboardVisible } from '#app/hooks/use-keyboard-visible.js'
import { get_field_errors } from '#app/importer/drafts.js'
import { SPACE } from '#app/styles/metrics.js'

import { DraftCard } from './draft-card.jsx'
import { ErrorList } from './error-list.jsx'
import { SourceButtons } from './import-start.jsx'
import { ProgressPanel } from './progress-panel.jsx'

const is_invalid = (draft) => draft.is_included && Object.values(get_field_errors(draft)).some(Boolean)

const format_summary = ({ drafts, included_drafts }) => [
  format_count(included_drafts.length, 'book'),
  included_drafts.length > 0 && format_bytes(sum_by(included_drafts, ({ size_bytes }) => size_bytes)),
  included_drafts.length < drafts.length && `${format_integer(drafts.length - included_drafts.length)} left out`
].filter(Boolean).join(' · ')

const NextStep = ({ has_drafts }) => has_drafts
  ? <Section label='Add more' style={styles.item}><SourceButtons /></Section>
  : <Text color='text_muted'>Nothing from these files was kept, and your originals are unchanged. Try again, or choose another copy.</Text>

/** Other props go to `Page`. */
export const ImportReview = ({ phase, on_confirm, ...page_props }) => {
  const show_toast = useToast()
  const { margin_style } = usePageLayout()
  const is_keyboard_visible = useKeyboardVisible()
  const list_ref = useRef(null)
  const drafts = useImportField('drafts')
  const error_rows = useImportField('error_rows')
  const included_drafts = drafts.filter(({ is_included }) => is_included)
  const is_reviewing = phase === 'review'

  // Sources can be added from the end of the list, while their progress is shown at its top.
  useEffect(() => { if (!is_reviewing) list_ref.current.scrollToOffset({ offset: 0, animated: false }) }, [is_reviewing])

  const confirm_drafts = () => {
    const index = drafts.findIndex(is_invalid)
    if (index === -1) return on_confirm()
    list_ref.current.scrollToIndex({ index, viewPosition: 0.5 })
    show_toast({ message: `Check the title and author of “${drafts[index].details.title}”.`, is_error: true })
  }

  const header = (
    <>
      {!is_reviewing && <View style={styles.item}><ProgressPanel phase={phase} /></View>}
      {error_rows.length > 0 && phase !== 'saving' && <View style={styles.item}><ErrorList error_rows={error_rows} /></View>}
    </>
  )

  const confirm_footer = (
    <ButtonRow style={styles.footer}>
      {drafts.length > 1 && (
        <Text aria-live='polite' variant='secondary' color='text_muted' style={styles.footer_item}>{format_summary({ drafts, included_drafts })}</Text>
      )}
      <Button
        label='Add to shelf'
        variant='primary'
        is_busy={phase === 'saving'}
        is_disabled={!is_reviewing || included_drafts.length === 0}
        on_press={confirm_drafts}
        style={styles.footer_item}
      />
    </ButtonRow>
  )
  const footer = is_reviewing && drafts.length === 0 ? <SourceButtons is_primary /> : confirm_footer

  return (
    <Page {...page_props} is_scrollable={false} footer={!is_keyboard_visible && footer}>
      <FlatList
        ref={list_ref}
        tabIndex={0}
        data={phase === 'saving' ? [] : drafts}
        renderItem={({ item }) => <View style={styles.item}><DraftCard draft={item} can_merge={drafts.length > 1} /></View>}
        ListHeaderComponent={header}
        ListFooterComponent={is_reviewing ? <NextStep has_drafts={drafts.length > 0} /> : null}
        onScrollToIndexFailed={({ index, averageItemLength }) => list_ref.current.scrollToOffset({ offset: index * averageItemLength })}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={7}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={margin_style}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACE.md },
  footer: { alignItems: 'center' },
  footer_item: { flexGrow: 1, flexBasis: 260 }
})
