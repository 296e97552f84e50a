import { useWindowDimensions } from 'react-native'

import { Button, IconButton } from '#app/components/common/button.jsx'

// Above this scale a label and the page title no longer share a row on a small phone.
const MAX_LABEL_FONT_SCALE = 1.1

/** A labelled button beside a page title, which keeps only its icon at large text sizes. */
export const HeaderButton = ({ is_busy = false, ...props }) => useWindowDimensions().fontScale > MAX_LABEL_FONT_SCALE
  ? <IconButton {...props} variant='outline' aria-busy={is_busy} is_disabled={is_busy} />
  : <Button {...props} is_busy={is_busy} />
