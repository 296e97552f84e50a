// One book under review.

import MergeIcon from 'lucide-react-native/icons/merge'
import PlusIcon from 'lucide-react-native/icons/plus'
import SplitIcon from 'lucide-react-native/icons/split'
import XIcon from 'lucide-react-native/icons/x'
import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { format_author, format_bytes, format_count, format_duration } from '#app/common/format.js'
import { Button, ButtonRow } from '#app/components/common/button.jsx'
import { BookCover } from '#app/components/common/cover.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Section } from '#app/components/common/section.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useImporter } from '#app/hooks/use-importer.js'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { useTableValue } from '#app/hooks/use-storage.js'
import { get_field_errors, has_detected_details } from '#app/importer/drafts.js'
import { find_removed_match, find_shelf_match } from '#app/importer/shelf-match.js'
import { SPACE } from '#app/styles/metrics.js'

import { MergeDialog } from './merge-dialog.jsx'
import { SplitButton } from './split-button.jsx'
import { TrackList } from './track-list.jsx'

const SUMMARY_COVER_SIZE_PT = 56
// The height of the two fields beside the cover.
const COVER_MAX_SIZE_PT = 140
// Below this width the three actions share a row only without their icons.
const ACTION_ICONS_MIN_WIDTH_PT = 340

const format_totals = ({ tracks, chapter_count, duration_ms, size_bytes }) => [
  format_count(tracks.length, 'track'),
  chapter_count > 0 && chapter_count !== tracks.length && format_count(chapter_count, 'chapter'),
  format_duration(duration_ms),
  format_bytes(size_bytes)
].filter(Boolean).map((fact) => fact.replaceAll(' ', '\u00a0')).join(' · ')

const DetailFields = ({ draft, cover_book }) => {
  const importer = useImporter()
  const { content_width } = usePageLayout()
  const errors = get_field_errors(draft)
  const get_field_props = (name) => ({
    value: draft[name],
    error: errors[name],
    autoCapitalize: 'words',
    autoCorrect: false,
    enterKeyHint: 'done',
    on_change: (text) => importer.edit_book({ draft_id: draft.id, [name]: text })
  })
  return (
    <View style={styles.details}>
      <BookCover book={cover_book} size={Math.min(COVER_MAX_SIZE_PT, Math.round(content_width / 4))} />
      <View style={[styles.fill, styles.stack]}>
        <TextField label='Title' {...get_field_props('title')} />
        <TextField label='Author' placeholder='Unknown author' {...get_field_props('author')} />
      </View>
    </View>
  )
}

const DetailSummary = ({ book }) => (
  <View style={styles.details}>
    <BookCover book={book} size={SUMMARY_COVER_SIZE_PT} />
    <View style={styles.fill}>
      <Text variant='strong' numberOfLines={2}>{book.title}</Text>
      <Text variant='secondary' color='text_muted' numberOfLines={1}>{format_author(book.author)}</Text>
    </View>
  </View>
)

const get_notice = ({ storage, draft, shelf_book }) => {
  if (shelf_book === null && draft.is_repeated) return 'This book is in this import twice.'
  if (shelf_book === null) {
    return find_removed_match({ storage, draft }) && 'You had this book before. It keeps its history in your Journal.'
  }
  if (shelf_book.hasAudio) return draft.is_included ? 'This will add a second copy.' : 'Left out, so that you do not have it twice.'
  return draft.is_included
    ? 'Its audio will be added back. Your position, notes and details stay as they are.'
    : 'Left out. The book stays without its audio.'
}

export const DraftCard = memo(function DraftCard ({ draft, can_merge }) {
  const importer = useImporter()
  const { storage } = useAppContext()
  const [is_merging, set_is_merging] = useState(false)
  const shelf_book = useTableValue('books', () => find_shelf_match({ storage, draft }))
  const { id, title, author, tracks, is_included } = draft
  const has_icons = usePageLayout().content_width >= ACTION_ICONS_MIN_WIDTH_PT
  const get_action_props = (label, icon) =>
    ({ label, accessible_label: `${label} ${title}`, variant: 'plain', icon: has_icons ? icon : undefined })
  const cover_book = { title, author, coverPath: draft.cover_path }
  const notice = get_notice({ storage, draft, shelf_book })
  const is_attachment = shelf_book?.hasAudio === false
  // The fields stay when it is their typed text that matches the book on the shelf.
  const has_fields = is_included && !(is_attachment && has_detected_details(draft))

  return (
    <View role='group' aria-label={title}>
      <Section
        label={shelf_book === null ? (is_included ? 'Ready to add' : 'Left out') : 'Already on your shelf'}
        content_style={styles.content}
      >
        {has_fields
          ? <DetailFields draft={draft} cover_book={cover_book} />
          : <DetailSummary book={is_attachment ? { ...shelf_book, coverPath: shelf_book.coverPath ?? draft.cover_path } : cover_book} />}
        <Text variant='secondary' color='text_muted'>{format_totals(draft)}</Text>
        {notice !== null && <Notice message={notice} />}
        {is_included && !is_attachment && tracks.length > 1 && (
          <TrackList draft_id={id} tracks={tracks} has_several_directories={draft.has_several_directories} />
        )}
        <View>
          <Divider />
          <ButtonRow style={styles.actions}>
            <Button
              {...(is_included ? get_action_props('Leave out', XIcon) : get_action_props('Include', PlusIcon))}
              on_press={() => importer.set_book_included({ draft_id: id, is_included: !is_included })}
            />
            {can_merge && <Button {...get_action_props('Merge', MergeIcon)} on_press={() => set_is_merging(true)} />}
            {tracks.length > 1 && <SplitButton {...get_action_props('Split', SplitIcon)} draft={draft} />}
          </ButtonRow>
        </View>
      </Section>
      {is_merging && <MergeDialog draft={draft} on_dismiss={() => set_is_merging(false)} />}
    </View>
  )
})

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: 0 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  stack: { gap: SPACE.sm },
  actions: { rowGap: 0, marginHorizontal: -SPACE.sm, paddingVertical: SPACE.xs }
})
