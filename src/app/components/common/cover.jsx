// Cover art, always whole inside a rounded square frame.

import { useState } from 'react'
import { Image, View } from 'react-native'

import { clamp_number } from '#app/common/ranges.js'
import { useFileUrl } from '#app/hooks/use-file-url.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { get_thumbnail_path } from '#app/storage/paths.js'
import { COVER_TEXT_COLOR, get_cover_color } from '#app/styles/cover-palette.js'
import { GLYPH_WIDTH_EM } from '#app/styles/metrics.js'

import { Text } from './text.jsx'

// Below this size a frame is tighter, and a typographic cover shows only an initial.
const COMPACT_SIZE_PT = 80
const THUMBNAIL_MAX_SIZE_PT = 220

const get_initial = (title) => title.replace(/^(the|an?) (?=\S)/i, '').match(/[\p{L}\p{N}]/u)?.[0].toUpperCase()

/** Returns the font size, as a fraction of the cover's, at which the longest word fits a line and a short title fills about three. */
const get_title_scale = (title) => {
  const line_length = Math.max(title.length / 2.5, ...title.split(/\s/).map((word) => word.length))
  return clamp_number(0.66 / (line_length * GLYPH_WIDTH_EM), { min: 0.09, max: 0.14 })
}

const TypographicCover = ({ title, author, size }) => {
  const styles = useStyles()
  const get_text_style = (scale) => ({ color: COVER_TEXT_COLOR, fontSize: size * scale, lineHeight: size * scale * 1.25 })
  const background_style = { backgroundColor: get_cover_color(title), padding: size * 0.08 }
  if (size < COMPACT_SIZE_PT) {
    return (
      <View style={[styles.art, styles.initial, background_style]}>
        <Text variant='display' allowFontScaling={false} style={get_text_style(0.45)}>{get_initial(title)}</Text>
      </View>
    )
  }
  const title_scale = get_title_scale(title)
  return (
    <View style={[styles.art, styles.typographic, background_style]}>
      <Text variant='strong' allowFontScaling={false} numberOfLines={Math.floor(0.43 / title_scale)} style={get_text_style(title_scale)}>
        {title}
      </Text>
      <View style={{ gap: size * 0.03 }}>
        <View style={[styles.rule, { backgroundColor: COVER_TEXT_COLOR }]} />
        <Text allowFontScaling={false} numberOfLines={2} style={get_text_style(0.062)}>{author}</Text>
      </View>
    </View>
  )
}

/**
 * Shows the image at `url`. It is typographic when `url` is null or fails to load, and blank
 * while `url` is undefined. A failed image is requested again when `retry_key` changes.
 */
export const CoverFrame = ({ url, title, author, size, retry_key }) => {
  const styles = useStyles()
  const [failed_attempt, set_failed_attempt] = useState(null)
  const attempt = `${url} ${retry_key}`
  const is_typographic = url === null || attempt === failed_attempt
  return (
    <View aria-hidden style={[styles.frame, size < COMPACT_SIZE_PT && styles.compact_frame, { width: size, height: size }]}>
      {is_typographic && <TypographicCover title={title} author={author} size={size} />}
      {!is_typographic && url !== undefined && (
        <Image
          source={{ uri: url }}
          resizeMode='contain'
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onError={() => set_failed_attempt(attempt)}
          style={styles.art}
        />
      )}
    </View>
  )
}

/** The stored cover of `book`, which needs only `title`, `author` and `coverPath`. */
export const BookCover = ({ book: { title, author, coverPath }, size }) => {
  const url = useFileUrl(coverPath !== null && size <= THUMBNAIL_MAX_SIZE_PT ? get_thumbnail_path(coverPath) : coverPath)
  return <CoverFrame url={url} title={title} author={author} size={size} />
}

const useStyles = create_styles_hook((tokens) => ({
  frame: { padding: 6, borderRadius: 12, borderWidth: 1, borderColor: tokens.border, backgroundColor: tokens.background_inset },
  compact_frame: { padding: 3, borderRadius: 8 },
  art: { flex: 1, overflow: 'hidden' },
  initial: { alignItems: 'center', justifyContent: 'center' },
  typographic: { justifyContent: 'space-between' },
  rule: { width: '20%', height: 1 }
}))
