// The results of a cover search. The server returns few enough for a plain wrapping layout.

import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { ArtworkOverlay } from '#app/components/common/artwork-overlay.jsx'
import { CoverFrame } from '#app/components/common/cover.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useTokens } from '#app/hooks/use-styles.js'
import { compute_columns } from '#app/styles/columns.js'
import { SPACE } from '#app/styles/metrics.js'

const COLUMN_OPTIONS = { min_column_width: 150, min_column_count: 2, gap: SPACE.md }

/** `book` supplies the text of a thumbnail that fails to load. While `downloading_url` is set, no result can be chosen. */
export const CoverGrid = ({ results, book, width, downloading_url, on_choose }) => {
  const tokens = useTokens()
  const size = Math.floor(compute_columns({ ...COLUMN_OPTIONS, width }).column_width)
  const is_disabled = downloading_url !== null

  const render_result = ({ thumbUrl, imageUrl }, index) => (
    <View key={`${index} ${imageUrl}`}>
      <ArtworkOverlay
        artwork={<CoverFrame url={thumbUrl} title={book.title} author={book.author} size={size} />}
        artwork_style={is_disabled && styles.dimmed}
      >
        <Touchable
          label={`Use cover ${index + 1}`}
          is_disabled={is_disabled}
          on_press={() => on_choose(imageUrl)}
          style={{ width: size, height: size }}
        />
      </ArtworkOverlay>
      {imageUrl === downloading_url && (
        <ActivityIndicator aria-label='Downloading cover' size='large' color={tokens.accent} style={StyleSheet.absoluteFill} />
      )}
    </View>
  )

  return <View style={styles.grid}>{results.map(render_result)}</View>
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: COLUMN_OPTIONS.gap },
  dimmed: { opacity: 0.4 }
})
