// The loaded book's chapters: all of them in a sheet, and those around the current one on an upright tablet.

import AudioLinesIcon from 'lucide-react-native/icons/audio-lines'

import { format_integer, format_position } from '#app/common/format.js'
import { Icon } from '#app/components/common/icon.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useCurrentChapter, usePlaybackCommands } from '#app/hooks/use-playback.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'

import { SheetList, SheetRow } from './sheet-list.jsx'

const NO_BREAK_SPACE = '\u00a0'
const NEARBY_CHAPTER_COUNT = 7

const ChapterRow = ({ chapters, chapter_index, index, on_jump }) => {
  const styles = useStyles()
  const { jump_to_position } = usePlaybackCommands()
  const { title, startMs } = chapters[index]
  const is_current = index === chapter_index
  const detail_color = is_current ? 'on_accent' : 'text_muted'
  return (
    <SheetRow
      label={`${title}, ${format_position(startMs)}${is_current ? ', current chapter' : ''}`}
      on_press={() => jump_to_position({ position_ms: startMs, reason: 'chapter' }).then(on_jump)}
      style={is_current && styles.current_row}
    >
      <Text variant='secondary' color={detail_color}>{String(index + 1).padStart(String(chapters.length).length, NO_BREAK_SPACE)}</Text>
      <Text variant={is_current ? 'strong' : 'body'} color={is_current ? 'on_accent' : 'text'} numberOfLines={2} style={styles.title}>{title}</Text>
      {is_current && <Icon icon={AudioLinesIcon} size={18} color='on_accent' />}
      <Text variant='secondary' color={detail_color}>{format_position(startMs)}</Text>
    </SheetRow>
  )
}

export const ChapterSheet = ({ on_dismiss }) => {
  const { chapters, chapter_index } = useCurrentChapter()
  const render_list = (close_sheet) => (
    <SheetList
      items={chapters}
      centered_index={chapter_index}
      render_row={(_, index) => <ChapterRow chapters={chapters} chapter_index={chapter_index} index={index} on_jump={close_sheet} />}
    />
  )
  return <Sheet title='Chapters' on_close={on_dismiss}>{render_list}</Sheet>
}

export const NearbyChapters = ({ style }) => {
  const styles = useStyles()
  const { chapters, chapter_index, chapter } = useCurrentChapter()
  const first_index = Math.max(0, Math.min(chapter_index - 1, chapters.length - NEARBY_CHAPTER_COUNT))
  return chapter && (
    <Section label='Chapters' count={format_integer(chapters.length)} style={style} content_style={styles.section_content}>
      {chapters.slice(first_index, first_index + NEARBY_CHAPTER_COUNT).map(({ id }, offset) => (
        <ChapterRow key={id} chapters={chapters} chapter_index={chapter_index} index={first_index + offset} />
      ))}
    </Section>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  current_row: { backgroundColor: tokens.accent },
  title: { flex: 1 },
  section_content: { paddingHorizontal: 0, paddingBottom: 0, borderBottomWidth: 0 }
}))
