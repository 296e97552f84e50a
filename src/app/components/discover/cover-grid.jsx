// The results of a cover search. The server returns few enough for a plain wrapping layout.

import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { CoverFrame } from '#app/components/common/cover.jsx'
import { ArtworkOverlay, Touchable } from '#app/components/common/touchable.jsx'
import { useTokens } from '#app/hooks/use-styles.js'
import { SPACE } from '#app/styles/metrics.js'

const MIN_CELL_SIZE_PT = 150
const MIN_COLUMN_COUNT = 2

/** `book` supplies the text of a thumbnail that fails to load. While `downloading_url` is set, no result can be chosen. */
export const CoverGrid = ({ results, book, width, downloading_url, on_choose }) => {
  const tokens = useTokens()
  const column_count = Math.max(MIN_COLUMN_COUNT, Math.floor((width + SPACE.md) / (MIN_CELL_SIZE_PT + SPACE.md)))
  const size = Math.floor((width + SPACE.md) / column_count - SPACE.md)
  const is_disabled = downloading_url !== null

  const render_result = ({ thumbUrl, imageUrl }, index) => (
    <View key={`${index} ${imageUrl}`}>
      <ArtworkOverlay artwork={<CoverFrame url={thumbUrl} title={book.title} author={book.author} size={size} />} artwork_style={is_disabled && styles.dimmed}>
        <Touchable label={`Use cover ${index + 1}`} is_disabled={is_disabled} on_press={() => on_choose(imageUrl)} style={{ width: size, height: size }} />
      </ArtworkOverlay>
      {imageUrl === downloading_url && <ActivityIndicator aria-label='Downloading cover' size='large' color={tokens.accent} style={StyleSheet.absoluteFill} />}
    </View>
  )

  return <View style={styles.grid}>{results.map(render_result)}</View>
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  dimmed: { opacity: 0.4 }
})
