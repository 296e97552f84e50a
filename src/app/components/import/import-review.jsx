// Progress, errors and the drafts under review, with the button that confirms them.

import { useEffect, useRef, useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

import { sum_by } from '#app/common/collections.js'
import { format_bytes, format_count, format_integer } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { FormScrollView } from '#app/components/common/form-scroll-view.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useImportField } from '#app/hooks/use-importer.js'
import { useKeyboardVisible } from '#app/hooks/use-keyboard-visible.js'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { get_field_errors } from '#app/importer/drafts.js'
import { SPACE } from '#app/styles/metrics.js'

import { DraftCard } from './draft-card.jsx'
import { ErrorList } from './error-list.jsx'
import { ImportFooter } from './import-footer.jsx'
import { ProgressPanel } from './progress-panel.jsx'
import { SourceButtons } from './source-buttons.jsx'

const is_draft_invalid = (draft) => draft.is_included && Object.values(get_field_errors(draft)).some(Boolean)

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
  const { margin_style } = usePageLayout()
  const is_keyboard_visible = useKeyboardVisible()
  const list_ref = useRef(null)
  const drafts = useImportField('drafts')
  const error_rows = useImportField('error_rows')
  const included_drafts = drafts.filter(({ is_included }) => is_included)
  // An invalid draft can be far down a virtualized list, so a refused confirmation hides the valid ones.
  const [hidden_ids, set_hidden_ids] = useState(null)
  const is_reviewing = phase === 'review'

  // Sources can be added from the end of the list, while their progress is shown at its top.
  useEffect(() => {
    if (!is_reviewing || hidden_ids !== null) list_ref.current.scrollToOffset({ offset: 0, animated: false })
  }, [is_reviewing, hidden_ids])

  const confirm_drafts = () => {
    if (drafts.some(is_draft_invalid)) {
      return set_hidden_ids(new Set(drafts.filter((draft) => !is_draft_invalid(draft)).map(({ id }) => id)))
    }
    set_hidden_ids(null)
    on_confirm()
  }

  const header = (
    <>
      {!is_reviewing && <View style={styles.item}><ProgressPanel phase={phase} /></View>}
      {hidden_ids !== null && (
        <View style={styles.item}>
          <Notice message='Check the title and author below, then tap Add to shelf again.'>
            {hidden_ids.size > 0 && <Button label='Show all books' on_press={() => set_hidden_ids(null)} />}
          </Notice>
        </View>
      )}
      {error_rows.length > 0 && phase !== 'saving' && <View style={styles.item}><ErrorList error_rows={error_rows} /></View>}
    </>
  )

  const confirm_footer = (
    <ImportFooter
      summary={drafts.length > 1 && format_summary({ drafts, included_drafts })}
      label='Add to shelf'
      is_busy={phase === 'saving'}
      is_disabled={!is_reviewing || included_drafts.length === 0}
      on_press={confirm_drafts}
    />
  )
  const footer = is_reviewing && drafts.length === 0 ? <SourceButtons is_primary /> : confirm_footer

  return (
    <Page {...page_props} is_scrollable={false} footer={!is_keyboard_visible && footer}>
      <FlatList
        ref={list_ref}
        tabIndex={0}
        data={phase === 'saving' ? [] : drafts.filter(({ id }) => !hidden_ids?.has(id))}
        renderItem={({ item }) => <View style={styles.item}><DraftCard draft={item} can_merge={drafts.length > 1} /></View>}
        ListHeaderComponent={header}
        ListFooterComponent={is_reviewing ? <NextStep has_drafts={drafts.length > 0} /> : null}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={7}
        removeClippedSubviews={false}
        renderScrollComponent={(props) => <FormScrollView {...props} />}
        contentContainerStyle={margin_style}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACE.md }
})
