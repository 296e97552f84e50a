// Role tokens, and the Paper themes derived from them. Components read `theme.tokens`.

import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { FONTS } from './metrics.js'

const PAPER_FONTS = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: undefined, letterSpacing: 0 } })

const create_theme = ({ base_theme, ...role_colors }) => {
  const tokens = {
    ...role_colors,
    pressed: `${role_colors.text}22`,
    glow: `${role_colors.accent}66`,
    scrim: '#000000a0',
    shadow: '#00000055'
  }
  return {
    ...base_theme,
    tokens,
    roundness: 0,
    fonts: PAPER_FONTS,
    colors: {
      ...base_theme.colors,
      primary: tokens.accent,
      onPrimary: tokens.on_accent,
      background: tokens.background,
      onBackground: tokens.text,
      surface: tokens.background_overlay,
      onSurface: tokens.text,
      surfaceVariant: tokens.background_inset,
      onSurfaceVariant: tokens.text_muted,
      inverseSurface: tokens.background_overlay,
      inverseOnSurface: tokens.text,
      inversePrimary: tokens.accent,
      outline: tokens.control_border,
      outlineVariant: tokens.border,
      error: tokens.error,
      backdrop: tokens.scrim,
      elevation: Object.fromEntries(Object.keys(base_theme.colors.elevation).map((level) => [level, 'transparent']))
    }
  }
}

export const light_theme = create_theme({
  base_theme: MD3LightTheme,
  background: '#f7f7f4',
  background_inset: '#eee2d5',
  background_overlay: '#fbfaf7',
  text: '#23211d',
  text_muted: '#625d57',
  border: '#d6cfc3',
  control_border: '#8a8175',
  accent: '#8f4700',
  on_accent: '#ffffff',
  error: '#b3261e',
  success: '#236b3d'
})

export const dark_theme = create_theme({
  base_theme: MD3DarkTheme,
  background: '#171411',
  background_inset: '#241f1a',
  background_overlay: '#201c18',
  text: '#ece5da',
  text_muted: '#a89f93',
  border: '#3a332b',
  control_border: '#7d7264',
  accent: '#ffab2e',
  on_accent: '#171411',
  error: '#ff8a7a',
  success: '#7fcf9a'
})

export const player_theme = create_theme({
  base_theme: MD3DarkTheme,
  background: '#120a06',
  background_inset: '#1f130a',
  background_overlay: '#1a1009',
  text: '#ffb000',
  text_muted: '#c28a1a',
  border: '#4d340c',
  control_border: '#8f6512',
  accent: '#ffb000',
  on_accent: '#120a06',
  error: '#ffb000',
  success: '#ffb000'
})
