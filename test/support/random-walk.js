// One random step of a listener: a tap, a long press, typing, a choice, the back button or a device event.

import { sum_by } from '#app/common/collections.js'

import { M4B_FIXTURE_PATH, TRUNCATED_FLAC_FIXTURE_PATH, ZIP_FIXTURE_PATH } from './import-book.js'
import { build_image } from './import-inputs.js'
import { VERSION_1_EXPORT_PATH } from './journal.js'
import { WALDEN_INPUTS } from './storage-fixture.js'

const LONG_PRESS_MS = 600
const TYPED_TEXTS = ['', ' ', 'Emma', '0:30', '2:59', '1.5', '1999', '-1', '=1+1', '"猫" <b>\\ 🎧', 'word '.repeat(500)]
// An even choice would seldom get through a flow of several steps.
const WEIGHTS_BY_NAME = [
  [/^(Cancel|Back|Close|Dismiss|Discard)/, 0.3],
  [/^(Import|Choose files|Add to shelf|Save|More actions)/, 4],
  [/^/, 1]
]

const describe_file = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' })

const PICKER_FILES = {
  '.json': [VERSION_1_EXPORT_PATH, describe_file('cut.json', Buffer.from('{"cut'))],
  'image/*': [describe_file('photo.jpg', await build_image(60)), describe_file('text.jpg', Buffer.from('text'))],
  audio: [M4B_FIXTURE_PATH, ZIP_FIXTURE_PATH, TRUNCATED_FLAC_FIXTURE_PATH, describe_file(...Object.entries(WALDEN_INPUTS)[0])]
}

const DEVICE_EVENTS = [
  ['press_back'],
  ['press_back'],
  ['set_offline', true],
  ['set_offline', false],
  ['set_offline', false],
  ['set_foreground', true]
]

/** Runs in the page. Links and the server address lead off the test's own server, and a directory picker takes no buffers. */
const list_controls = async ({ awaits_import }) => {
  const is_import_busy = () => !['idle', 'choosing', 'review'].includes(window.flyleaf.context.importer.get_state().phase)
  if (awaits_import) while (is_import_busy()) await new Promise(requestAnimationFrame)
  const roles = ['button', 'tab', 'menuitem', 'radio', 'checkbox', 'switch', 'slider']
  const get_name = (element) => element.ariaLabel ?? element.textContent
  window.walk_controls = [...document.querySelectorAll(['input', 'textarea', 'select', ...roles.map((role) => `[role=${role}]`)].join())]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert], [aria-disabled=true]'))
    .filter((element) => !/^(Server address|Choose a folder|Add a folder)/.test(get_name(element)))
  return window.walk_controls.map((element, index) => ({ index, name: get_name(element), tag_name: element.localName }))
}

/** Runs in the page: scrolls the control into view and returns the point at `fraction` of its width. */
const locate_control = ({ index, fraction }) => {
  const element = window.walk_controls[index]
  element.scrollIntoView({ block: 'nearest' })
  if (element.localName === 'select') {
    element.selectedIndex = Math.floor(fraction * element.length)
    element.dispatchEvent(new Event('change', { bubbles: true }))
  } else if (element.select) {
    element.focus()
    element.select()
  }
  const { x, y, width, height } = element.getBoundingClientRect()
  return { x: x + width * fraction, y: y + height / 2 }
}

export const create_walker = (random) => {
  const use_counts = new Map()

  /** Prefers the controls that it has used least. */
  const draw_control = (controls) => {
    const get_key = ({ name }) => name.replace(/\d+/g, '')
    const get_weight = (control) =>
      WEIGHTS_BY_NAME.find(([pattern]) => pattern.test(control.name))[1] / Math.sqrt(use_counts.get(get_key(control)) ?? 0.2)
    let remaining_weight = random.draw_fraction() * sum_by(controls, get_weight)
    const control = controls.find((candidate) => (remaining_weight -= get_weight(candidate)) <= 0)
    use_counts.set(get_key(control), (use_counts.get(get_key(control)) ?? 0) + 1)
    return control
  }

  /** Resolves with a description of the step. */
  const run_step = async (page) => {
    // A busy import offers only "Cancel".
    const controls = await page.evaluate(list_controls, { awaits_import: random.draw_boolean(0.8) })
    if (controls.length === 0 || random.draw_boolean(0.06)) {
      const event = random.draw_item(DEVICE_EVENTS)
      await page.evaluate(([name, value]) => window.flyleaf.controls[name](value), event)
      return event.join(' ')
    }
    const { index, name, tag_name } = draw_control(controls)
    const { x, y } = await page.evaluate(locate_control, { index, fraction: random.draw_integer(5, 95) / 100 })
    if (['input', 'textarea'].includes(tag_name)) await page.keyboard.insertText(random.draw_item(TYPED_TEXTS))
    else if (tag_name !== 'select') await page.mouse.click(x, y, { delay: random.draw_boolean(0.02) ? LONG_PRESS_MS : 0 })

    const file_input = await page.$('input[type=file]:not([webkitdirectory])')
    await file_input?.setInputFiles(random.draw_item(PICKER_FILES[await file_input.getAttribute('accept')] ?? PICKER_FILES.audio))
    return name.slice(0, 60)
  }

  return { run_step }
}
