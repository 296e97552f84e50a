import { StyleSheet } from 'react-native'

import { Button, ButtonRow } from '#app/components/common/button.jsx'
import { Text } from '#app/components/common/text.jsx'

/** A step's main button with its `summary`, which share one row on a wide screen. */
export const ImportFooter = ({ summary, ...button_props }) => (
  <ButtonRow style={styles.row}>
    {Boolean(summary) && <Text aria-live='polite' variant='secondary' color='text_muted' style={styles.item}>{summary}</Text>}
    <Button variant='primary' {...button_props} style={styles.item} />
  </ButtonRow>
)

const styles = StyleSheet.create({
  row: { alignItems: 'center' },
  item: { flexGrow: 1, flexBasis: 260 }
})
