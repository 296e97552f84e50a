import AudioLinesIcon from 'lucide-react-native/icons/audio-lines'

import { format_position } from '#app/common/format.js'
import { Icon } from '#app/components/common/icon.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useCurrentChapter, usePlaybackCommands } from '#app/hooks/use-playback.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'

import { SheetList, SheetRow } from './sheet-list.jsx'

const NO_BREAK_SPACE = '\u00a0'

const ChapterRow = ({ chapter, number_text, is_current, on_press }) => {
  const styles = useStyles()
  const start_text = format_position(chapter.startMs)
  const detail_color = is_current ? 'on_accent' : 'text_muted'
  return (
    <SheetRow label={`${chapter.title}, ${start_text}${is_current ? ', current chapter' : ''}`} on_press={on_press} style={is_current && styles.current_row}>
      <Text variant='secondary' color={detail_color}>{number_text}</Text>
      <Text variant={is_current ? 'strong' : 'body'} color={is_current ? 'on_accent' : 'text'} numberOfLines={2} style={styles.title}>{chapter.title}</Text>
      {is_current && <Icon icon={AudioLinesIcon} size={18} color='on_accent' />}
      <Text variant='secondary' color={detail_color}>{start_text}</Text>
    </SheetRow>
  )
}

export const ChapterSheet = ({ on_close }) => {
  const { chapters, chapter_index } = useCurrentChapter()
  const { jump_to_position } = usePlaybackCommands()

  const render_list = (close_sheet) => (
    <SheetList
      items={chapters}
      centered_index={chapter_index}
      render_row={(chapter, index) => (
        <ChapterRow
          chapter={chapter}
          number_text={String(index + 1).padStart(String(chapters.length).length, NO_BREAK_SPACE)}
          is_current={index === chapter_index}
          on_press={() => {
            jump_to_position({ position_ms: chapter.startMs, reason: 'chapter' })
            close_sheet()
          }}
        />
      )}
    />
  )

  return <Sheet title='Chapters' on_close={on_close}>{render_list}</Sheet>
}

const useStyles = create_styles_hook((tokens) => ({
  current_row: { backgroundColor: tokens.accent },
  title: { flex: 1 }
}))
