// axe, touch targets and layout on every screen, and the movement of focus between screens.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import axe from 'axe-core'

import { TOUCH_TARGET_PT } from '#app/styles/metrics.js'
import { start_browser_suite } from '#test/support/browser-suite.js'
import { choose_menu_item, get_button, get_field, open_tab, press_button } from '#test/support/browser.js'
import { choose_files, M4B_FIXTURE_PATH, open_import } from '#test/support/import-book.js'
import { list_layout_problems } from '#test/support/layout-problems.js'
import { get_shelf_book, seed_library } from '#test/support/library-screens.js'
import { tour_screens } from '#test/support/screen-tour.js'

const { open_device } = await start_browser_suite()

/** Runs all of axe's default rules, which include its best practices, unless `options` select others. */
const list_axe_violations = async (page, options) => {
  if (await page.evaluate(() => window.axe === undefined)) await page.evaluate(axe.source)
  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run({ exclude: '[inert]' }, { resultTypes: ['violations'], selectors: false, ...options })
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} ${html}`))
  }, options)
}

const list_screen_problems = async ({ axe_options, ...device_options }) => {
  const page = await open_device({ viewport: 'small_phone', reducedMotion: 'reduce', ...device_options })
  const problems = []
  const on_screen = async (name) => {
    const layout_problems = await page.evaluate(list_layout_problems, { touch_target_pt: TOUCH_TARGET_PT })
    problems.push(...[...layout_problems, ...await list_axe_violations(page, axe_options)].map((problem) => `${name}: ${problem}`))
  }
  await tour_screens({ page, on_screen })
  return problems
}

const wait_for_focus = (locator) => locator.and(locator.page().locator(':focus')).waitFor()

test('every screen passes axe and fits 320 points, in light and in dark at 200% text', async () => {
  const [light, dark] = await Promise.all([
    list_screen_problems({ colorScheme: 'light' }),
    // Roles and names do not depend on the theme.
    list_screen_problems({ colorScheme: 'dark', query: { font_scale: 2 }, axe_options: { runOnly: ['color-contrast'] } })
  ])
  assert.deepEqual({ light, dark }, { light: [], dark: [] })
})

test('focus moves to the heading of a screen or dialog, and returns to the control that opened it', async () => {
  const page = await open_device()
  await seed_library({ page })
  await get_shelf_book(page, 'Emma').press('Enter')
  await wait_for_focus(page.getByRole('heading', { name: 'Emma', level: 1 }))
  await get_button(page, 'More actions').press('Enter')
  await wait_for_focus(page.getByRole('dialog').getByRole('heading'))
  await page.getByRole('menuitem', { name: 'Remove' }).press('Enter')
  await wait_for_focus(page.getByRole('heading', { name: 'Remove this book?' }))
  await page.keyboard.press('Escape')
  await wait_for_focus(get_button(page, 'More actions'))
  await page.keyboard.press('Escape')
  await wait_for_focus(get_shelf_book(page, 'Emma'))
  await open_tab(page, 'Settings')
  await get_button(page, 'Server address').press('Enter')
  await wait_for_focus(page.getByRole('textbox'))
  await page.keyboard.press('Escape')
  await wait_for_focus(get_button(page, 'Server address'))
})

test('the focused field and "Save" stay above a landscape keyboard', async () => {
  const page = await open_device({ viewport: 'phone_landscape', query: { keyboard: 'on', notch: 'on' } })
  const wait_for_uncovered_form = () => page.waitForFunction(() => {
    const is_uncovered = (element) => {
      const { left, top, bottom } = element.getBoundingClientRect()
      return [top + 1, bottom - 1].every((y) => element.contains(document.elementFromPoint(left + 1, y)))
    }
    const elements = [document.activeElement, ...document.querySelectorAll('[aria-label=Save]')]
    const is_typing = document.documentElement.matches('.keyboard-visible') && document.activeElement.matches('input, textarea')
    return is_typing && elements.every(is_uncovered)
  })
  await seed_library({ page })
  await open_import(page)
  await choose_files(page, [M4B_FIXTURE_PATH])
  await get_field(page, 'Author').focus()
  await wait_for_uncovered_form()
  await press_button(page, 'Cancel')
  await get_shelf_book(page, 'Emma').click()
  await press_button(page, 'Rate and review')
  await page.getByRole('textbox').focus()
  await wait_for_uncovered_form()
  await press_button(page, 'Back')
  await press_button(page, /^Resume/)
  await press_button(page, 'Add quote')
  await wait_for_uncovered_form()
})

test('a confirmation covers no content and is hidden by navigation', async () => {
  const page = await open_device()
  await seed_library({ page })
  await get_shelf_book(page, 'Emma').click()
  await press_button(page, 'Mark finished')
  await choose_menu_item(page, 'Today')
  const toast = page.getByRole('status').filter({ hasText: 'Marked as finished' })
  const toast_box = await toast.boundingBox()
  const main_box = await page.getByRole('main').boundingBox()
  assert.ok(toast_box.y >= main_box.y + main_box.height)
  await open_tab(page, 'Journal')
  await wait_for_focus(page.getByRole('heading', { name: 'Journal' }))
  assert.equal(await toast.count(), 0)
})
