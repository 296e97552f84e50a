// The loaded book's chapters: all of them in a sheet, and those around the current one on an upright tablet.

import { format_integer } from '#app/common/format.js'
import { get_slice_start } from '#app/common/ranges.js'
import { ChapterRow } from '#app/components/book/chapter-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { useCurrentChapter, usePlaybackCommands } from '#app/hooks/use-playback.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'

import { SheetList, SheetRow } from './sheet-list.jsx'

const NEARBY_CHAPTER_COUNT = 7

const JumpRow = ({ chapters, chapter_index, index, on_jump }) => {
  const styles = useStyles()
  const { jump_to_position } = usePlaybackCommands()
  const is_current = index === chapter_index
  return (
    <ChapterRow
      Container={SheetRow}
      chapters={chapters}
      index={index}
      is_current={is_current}
      current_color='on_accent'
      on_press={() => jump_to_position({ position_ms: chapters[index].startMs, reason: 'chapter' }).then(on_jump)}
      style={is_current && styles.current_row}
    />
  )
}

export const ChapterSheet = ({ on_dismiss }) => {
  const { chapters, chapter_index } = useCurrentChapter()
  const render_list = (close_sheet) => (
    <SheetList
      items={chapters}
      centered_index={chapter_index}
      render_row={(_, index) => <JumpRow chapters={chapters} chapter_index={chapter_index} index={index} on_jump={close_sheet} />}
    />
  )
  return <Sheet title='Chapters' on_dismiss={on_dismiss}>{render_list}</Sheet>
}

export const NearbyChapters = ({ style }) => {
  const styles = useStyles()
  const { chapters, chapter_index, chapter } = useCurrentChapter()
  const first_index = get_slice_start({ index: chapter_index, slice_length: NEARBY_CHAPTER_COUNT, item_count: chapters.length })
  return chapter && (
    <Section label='Chapters' count={format_integer(chapters.length)} style={style} content_style={styles.section_content}>
      {chapters.slice(first_index, first_index + NEARBY_CHAPTER_COUNT).map(({ id }, offset) => (
        <JumpRow key={id} chapters={chapters} chapter_index={chapter_index} index={first_index + offset} />
      ))}
    </Section>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  current_row: { backgroundColor: tokens.accent },
  section_content: { paddingHorizontal: 0, paddingBottom: 0, borderBottomWidth: 0 }
}))
