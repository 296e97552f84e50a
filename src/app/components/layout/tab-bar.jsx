import CompassIcon from 'lucide-react-native/icons/compass'
import LibraryIcon from 'lucide-react-native/icons/library'
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen'
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNavigate } from 'react-router-native'

import { Icon } from '#app/components/common/icon.jsx'
import { BarText } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { ROUTES } from '#app/routes.js'
import { CONTENT_MAX_WIDTH_PT, SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

const TABS = [
  { label: 'Shelf', path: ROUTES.shelf, icon: LibraryIcon },
  { label: 'Journal', path: ROUTES.journal, icon: NotebookPenIcon },
  { label: 'Discover', path: ROUTES.discover, icon: CompassIcon },
  { label: 'Settings', path: ROUTES.settings, icon: SlidersHorizontalIcon }
]

export const TabBar = ({ tab_path }) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigate = useNavigate()
  const { is_short, is_stacked } = useWindowClass()
  const tab_style = [styles.tab, !is_stacked && styles.equal_tab, is_short && styles.compact_tab]

  return (
    <View role='navigation' style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role='tablist' aria-label='Main' style={styles.tabs}>
        {TABS.map(({ label, path, icon }) => {
          const is_selected = path === tab_path
          const color = is_selected ? 'accent' : 'text_muted'
          return (
            <Touchable
              key={path}
              role='tab'
              label={label}
              aria-selected={is_selected}
              on_press={() => navigate(path, { replace: true })}
              style={tab_style}
            >
              <Icon icon={icon} color={color} />
              <BarText variant={is_selected ? 'caption_strong' : 'caption'} color={color} numberOfLines={1}>{label}</BarText>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  bar: { alignItems: 'center', backgroundColor: tokens.background_inset },
  tabs: { width: '100%', maxWidth: CONTENT_MAX_WIDTH_PT, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm
  },
  equal_tab: { flexBasis: 0 },
  compact_tab: { flexDirection: 'row', gap: SPACE.sm }
}))
