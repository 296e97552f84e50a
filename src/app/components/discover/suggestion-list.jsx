// One page of suggestions, in as many columns as fit.

import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right'
import { useWindowDimensions, View } from 'react-native'

import { format_author } from '#app/common/format.js'
import { ArtworkOverlay } from '#app/components/common/artwork-overlay.jsx'
import { CoverFrame } from '#app/components/common/cover.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { open_link } from '#app/discover/suggestions.js'
import { useCommand } from '#app/hooks/use-command.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { compute_columns } from '#app/styles/columns.js'
import { SPACE } from '#app/styles/metrics.js'

const COVER_SIZE_PT = 88
const SMALL_COVER_SIZE_PT = 44
const MIN_COLUMN_WIDTH_PT = 340
const COLUMN_GAP_PT = SPACE.xl

const SuggestionRow = ({ item: { title, author, coverUrl, link }, fetched_at, width }) => {
  const styles = useStyles()
  const run_command = useCommand()
  const cover_size = useWindowClass().is_stacked ? SMALL_COVER_SIZE_PT : COVER_SIZE_PT
  const cover = <CoverFrame url={coverUrl} title={title} author={author} size={cover_size} retry_key={fetched_at} />
  return (
    <ArtworkOverlay artwork={cover} artwork_style={styles.cover}>
      <Touchable
        role='link'
        label={`${title}, ${format_author(author)}`}
        accessibilityHint='Opens in your browser'
        on_press={() => run_command(open_link, { url: link })}
        style={[styles.row, { width, minHeight: cover_size + SPACE.md, paddingLeft: cover_size + 12 }]}
      >
        <View style={styles.text}>
          <Text variant='strong' numberOfLines={3}>{title}</Text>
          <Text variant='secondary' color='text_muted' numberOfLines={2}>{format_author(author)}</Text>
        </View>
        <Icon icon={ArrowUpRightIcon} size={20} />
      </Touchable>
    </ArtworkOverlay>
  )
}

export const SuggestionList = ({ cached_page: { items, fetchedAt }, width }) => {
  const { fontScale: font_scale } = useWindowDimensions()
  const { column_width } = compute_columns({ width, min_column_width: MIN_COLUMN_WIDTH_PT * font_scale, gap: COLUMN_GAP_PT })
  const row_width = Math.floor(column_width)
  return (
    <View style={useStyles().list}>
      {items.map((item, index) => <SuggestionRow key={`${index} ${item.link}`} item={item} fetched_at={fetchedAt} width={row_width} />)}
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP_PT },
  cover: { justifyContent: 'center' },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: tokens.border
  },
  text: { flex: 1 }
}))
