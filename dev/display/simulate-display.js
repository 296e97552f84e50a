import './display.css'
import { simulate_font_scale } from './font-scale.js'
import { simulate_keyboard } from './keyboard.js'
import { simulate_screen_reader_focus } from './screen-reader-focus.js'

/** Applies the `query` parameters `font_scale=NUMBER`, `notch=on` and `keyboard=on`. */
export const simulate_display = (query) => {
  simulate_screen_reader_focus()
  if (query.has('font_scale')) simulate_font_scale(Number(query.get('font_scale')))
  if (query.get('keyboard') === 'on') simulate_keyboard()
  document.documentElement.classList.toggle('notch', query.get('notch') === 'on')
}
