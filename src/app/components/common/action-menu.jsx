import CheckIcon from 'lucide-react-native/icons/check'
import { ScrollView, StyleSheet, View } from 'react-native'

import { SPACE } from '#app/styles/metrics.js'

import { Icon } from './icon.jsx'
import { ListRow } from './list-row.jsx'
import { Overlay } from './overlay.jsx'
import { SheetHeader } from './sheet-header.jsx'

/**
 * A menu within thumb reach, open while it is mounted. Choosing an item dismisses it.
 * `items` are `{ label, on_press, icon?, description?, is_destructive?, is_checked? }`; falsy entries are skipped.
 */
export const ActionMenu = ({ title, items, on_dismiss }) => (
  <Overlay label={title} is_bottom_aligned on_dismiss={on_dismiss}>
    <SheetHeader title={title} on_dismiss={on_dismiss} />
    <ScrollView>
      <View role='menu' aria-label={title} style={styles.menu}>
        {items.filter(Boolean).map(({ label, on_press, is_destructive, is_checked, ...row_props }) => (
          <ListRow
            key={label}
            {...row_props}
            role='menuitem'
            title={label}
            label={is_checked ? `${label}, selected` : label}
            color={is_destructive ? 'error' : is_checked ? 'accent' : 'text'}
            trailing={is_checked && <Icon icon={CheckIcon} size={20} color='accent' />}
            style={styles.item}
            on_press={() => {
              on_dismiss()
              on_press()
            }}
          />
        ))}
      </View>
    </ScrollView>
  </Overlay>
)

const styles = StyleSheet.create({
  menu: { paddingVertical: SPACE.xs },
  item: { paddingHorizontal: SPACE.md }
})
