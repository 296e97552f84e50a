import SearchIcon from 'lucide-react-native/icons/search'
import XIcon from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { Platform, TextInput, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { create_styles_hook } from '#app/hooks/use-styles.js'
import { FONTS, SPACE, TEXT_VARIANTS, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { IconButton } from './button.jsx'
import { useRevealedField } from './form-scroll-view.jsx'
import { Icon } from './icon.jsx'
import { ErrorText } from './notice.jsx'
import { Text } from './text.jsx'

const MULTILINE_MIN_HEIGHT_PT = 128

/** A labelled input with its `error` or `hint` beneath it. Other props go to `TextInput`. */
export const TextField = ({ label, is_label_hidden = false, error, hint, on_change, on_blur, leading, trailing, style, ...props }) => {
  const styles = useStyles()
  const { tokens, dark: is_dark } = useTheme()
  const [is_focused, set_is_focused] = useState(false)
  const { field_ref, max_field_height } = useRevealedField({ is_focused, error })
  // A multiline input that fits above the keyboard, with its label, keeps its own caret in view.
  const max_height = max_field_height && Math.max(TOUCH_TARGET_PT, max_field_height - SPACE.xl)
  const multiline_style = [
    styles.multiline,
    { minHeight: Math.min(MULTILINE_MIN_HEIGHT_PT, max_height ?? Infinity), maxHeight: max_height }
  ]

  const handle_blur = () => {
    set_is_focused(false)
    on_blur?.()
  }

  return (
    <View ref={field_ref} collapsable={false} style={[styles.field, style]}>
      {!is_label_hidden && <Text aria-hidden variant='label' color='text_muted'>{label}</Text>}
      <View style={[styles.frame, is_focused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={tokens.text_muted}
          cursorColor={tokens.accent}
          selectionHandleColor={tokens.accent}
          // iOS also draws the caret in this color, and adds transparency to the highlight by itself.
          selectionColor={Platform.OS === 'ios' ? tokens.accent : tokens.glow}
          keyboardAppearance={is_dark ? 'dark' : 'light'}
          {...props}
          onChangeText={on_change}
          onFocus={() => set_is_focused(true)}
          onBlur={handle_blur}
          style={[styles.input, props.multiline && multiline_style]}
        />
        {trailing}
      </View>
      {error ? <ErrorText message={error} /> : Boolean(hint) && <Text variant='caption' color='text_muted'>{hint}</Text>}
    </View>
  )
}

/**
 * The `TextField` of a dialog, whose `value` may change only by typing. A portal renders one update late, so
 * a controlled input there would restore its previous text after each keystroke and move the caret.
 */
export const DialogTextField = ({ value, ...props }) => <TextField {...props} defaultValue={value} />

export const SearchField = ({ label, value, on_change, ...props }) => (
  <TextField
    label={label}
    is_label_hidden
    placeholder={label}
    value={value}
    on_change={on_change}
    autoCapitalize='none'
    autoCorrect={false}
    enterKeyHint='search'
    leading={<View style={useStyles().search_icon}><Icon icon={SearchIcon} size={18} color='text_muted' /></View>}
    trailing={value !== '' && <IconButton icon={XIcon} size={18} label='Clear search' on_press={() => on_change('')} />}
    {...props}
  />
)

const useStyles = create_styles_hook((tokens) => ({
  field: { gap: SPACE.xs },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderColor: tokens.control_border },
  focused: { borderColor: tokens.accent, outlineWidth: 1, outlineStyle: 'solid', outlineColor: tokens.accent },
  invalid: { borderColor: tokens.error, outlineColor: tokens.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    color: tokens.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid'
  },
  multiline: { lineHeight: TEXT_VARIANTS.body.lineHeight, textAlignVertical: 'top' },
  search_icon: { paddingLeft: 12 }
}))
