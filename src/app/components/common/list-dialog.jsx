import { FlatList, StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'

import { SPACE } from '#app/styles/metrics.js'

import { ButtonRow } from './button.jsx'
import { Overlay } from './overlay.jsx'
import { SheetHeader } from './sheet-header.jsx'
import { BarTextScale, Text } from './text.jsx'

const Separator = () => <Divider />

/** A dialog around a virtualized list, open while it is mounted. Other props go to `FlatList`. */
export const ListDialog = ({ title, message, actions, on_dismiss, ...list_props }) => (
  <Overlay label={title} is_bottom_aligned on_dismiss={on_dismiss}>
    <SheetHeader title={title} on_dismiss={on_dismiss} />
    <FlatList
      tabIndex={0}
      initialNumToRender={20}
      windowSize={5}
      keyExtractor={(item, index) => item.id ?? String(index)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={message ? <Text variant='secondary' color='text_muted' style={styles.message}>{message}</Text> : null}
      contentContainerStyle={styles.content}
      {...list_props}
    />
    {Boolean(actions) && <><Divider /><ButtonRow style={styles.actions}><BarTextScale>{actions}</BarTextScale></ButtonRow></>}
  </Overlay>
)

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  message: { paddingVertical: SPACE.sm },
  actions: { justifyContent: 'flex-end', padding: 12 }
})
