// The frame of a screen: safe areas, header, scrolling content and a fixed footer.

import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left'
import { useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#app/components/common/button.jsx'
import { DiscardDialog } from '#app/components/common/dialog.jsx'
import { ScopeHeading } from '#app/components/common/focus-scope.jsx'
import { FormScrollView } from '#app/components/common/form-scroll-view.jsx'
import { BarTextScale } from '#app/components/common/text.jsx'
import { useBackPress } from '#app/hooks/use-back-press.js'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

const BackButton = ({ has_unsaved_changes }) => {
  const navigate = useNavigate()
  const [is_confirming, set_is_confirming] = useState(false)
  const request_back = () => has_unsaved_changes ? set_is_confirming(true) : navigate(-1)
  useBackPress({ on_press: request_back, is_enabled: has_unsaved_changes })

  return (
    <>
      <IconButton icon={ArrowLeftIcon} label='Back' on_press={request_back} style={useStyles().back_button} />
      {is_confirming && <DiscardDialog on_confirm={() => navigate(-1)} on_dismiss={() => set_is_confirming(false)} />}
    </>
  )
}

/**
 * With `is_scrollable` false, `children` fill the page without margins and bring their own list (see `usePageLayout`).
 * With `has_unsaved_changes`, going back asks first.
 */
export const Page = ({
  title, actions, footer, has_back_button = false, has_unsaved_changes = false, is_scrollable = true, is_wide = false, scroll_ref, children
}) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { margin_style } = usePageLayout({ is_wide })
  const bar_style = { paddingVertical: useWindowClass().is_short ? SPACE.xs : 12 }

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={[styles.header, margin_style, bar_style]}>
        <BarTextScale>
          {has_back_button && <BackButton has_unsaved_changes={has_unsaved_changes} />}
          <View style={styles.title}>
            {Boolean(title) && <ScopeHeading aria-level={1} variant={has_back_button ? 'display' : 'title'}>{title}</ScopeHeading>}
          </View>
          {actions}
        </BarTextScale>
      </View>
      {is_scrollable
        ? <FormScrollView ref={scroll_ref} tabIndex={0} contentContainerStyle={[styles.content, margin_style]}>{children}</FormScrollView>
        : <View style={styles.fill}>{children}</View>}
      {Boolean(footer) && <View style={[styles.footer, margin_style, bar_style]}><BarTextScale>{footer}</BarTextScale></View>}
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  page: { flex: 1, backgroundColor: tokens.background },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minHeight: TOUCH_TARGET_PT, justifyContent: 'center' },
  back_button: { marginLeft: -12 },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingBottom: SPACE.lg },
  footer: { gap: SPACE.sm, borderTopWidth: 1, borderColor: tokens.border }
}))
