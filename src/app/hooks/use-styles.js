// Access to the role tokens of the nearest theme.

import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

export const useTokens = () => useTheme().tokens

/** Returns a hook that yields `define_styles(tokens)` as a style sheet, built once per theme. */
export const create_styles_hook = (define_styles) => {
  const styles_by_tokens = new Map()
  return function useStyles () {
    const tokens = useTokens()
    if (!styles_by_tokens.has(tokens)) styles_by_tokens.set(tokens, StyleSheet.create(define_styles(tokens)))
    return styles_by_tokens.get(tokens)
  }
}
