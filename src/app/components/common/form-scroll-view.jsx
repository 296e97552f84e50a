// Keeps the focused field, with its label and its error, visible above the keyboard.

import { createContext, useContext, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react'
import { ScrollView } from 'react-native'

import { useKeyboardVisible } from '#app/hooks/use-keyboard-visible.js'
import { SPACE } from '#app/styles/metrics.js'

const MARGIN_PT = SPACE.sm

/** Null while the keyboard is hidden. */
const ViewportContext = createContext(null)

/** A `ScrollView`, which can also be the `renderScrollComponent` of a list. */
export const FormScrollView = ({ ref, onLayout, onScroll, children, ...props }) => {
  const scroll_ref = useRef(null)
  useImperativeHandle(ref, () => scroll_ref.current, [])
  const offset_ref = useRef(0)
  const [height, set_height] = useState(0)
  const is_keyboard_visible = useKeyboardVisible()

  const viewport = useMemo(() => {
    const reveal_field = (field) => field.measureLayout(scroll_ref.current.getInnerViewRef(), (_left, top, _width, field_height) => {
      const min_offset = top + field_height + MARGIN_PT - height
      scroll_ref.current?.scrollTo({ y: Math.max(0, Math.min(top - MARGIN_PT, Math.max(min_offset, offset_ref.current))), animated: false })
    })
    return is_keyboard_visible ? { max_field_height: height - 2 * MARGIN_PT, reveal_field } : null
  }, [is_keyboard_visible, height])

  const handle_layout = (event) => {
    set_height(event.nativeEvent.layout.height)
    onLayout?.(event)
  }

  const handle_scroll = (event) => {
    offset_ref.current = event.nativeEvent.contentOffset.y
    onScroll?.(event)
  }

  return (
    <ScrollView
      scrollEventThrottle={100}
      {...props}
      ref={scroll_ref}
      keyboardShouldPersistTaps='handled'
      onLayout={handle_layout}
      onScroll={handle_scroll}
    >
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </ScrollView>
  )
}

/** Returns the `field_ref` of the view to keep visible, and the `max_field_height` that fits while it is being typed in. */
export const useRevealedField = ({ is_focused, error }) => {
  const viewport = useContext(ViewportContext)
  const field_ref = useRef(null)
  useEffect(() => { if (is_focused) viewport?.reveal_field(field_ref.current) }, [is_focused, viewport, error])
  return { field_ref, max_field_height: is_focused ? viewport?.max_field_height : undefined }
}
