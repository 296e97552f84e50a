// Walks through every screen, sheet, menu and dialog of a device that starts empty.

import { set_offline } from './browser-device.js'
import { run_playback_command } from './browser-playback.js'
import { choose_menu_item, get_button, get_field, open_tab, press_button, wait_for_text } from './browser.js'
import { choose_files, open_import } from './import-book.js'
import { build_audio, build_zip } from './import-inputs.js'
import { VERSION_1_EXPORT_PATH } from './journal.js'
import { get_shelf_book, long_press_book } from './library-screens.js'
import { FEATURED_TITLE, LONG_TITLE, seed_showcase_library } from './showcase-library.js'

/** Resolves once no element has moved or faded for three frames, and every image has loaded. */
const wait_for_stable_layout = (page) => page.evaluate(async () => {
  const describe_element = (element) => [...Object.values(element.getBoundingClientRect().toJSON()), element.style.opacity]
  const read_layout = () => [...document.querySelectorAll('[role], [style*=opacity], img, canvas')].map(describe_element).join()
  for (let stable_count = 0, layout; stable_count < 3;) {
    await new Promise(requestAnimationFrame)
    const previous_layout = layout
    layout = read_layout()
    stable_count = layout === previous_layout && [...document.images].every((image) => image.complete) ? stable_count + 1 : 0
  }
})

const tour_empty_library = async ({ page, visit_screen }) => {
  await visit_screen('empty shelf')
  await open_tab(page, 'Journal')
  for (const name of ['History', 'Statistics', 'Notes']) {
    await open_tab(page, name)
    await visit_screen(`empty ${name.toLowerCase()}`)
  }
}

const tour_shelf = async ({ page, visit_screen, visit_dialog }) => {
  await visit_screen('shelf')
  await visit_dialog('sort menu', 'Sort')
  await long_press_book(page, FEATURED_TITLE)
  await visit_screen('shelf menu')
  await choose_menu_item(page, 'Select')
  await visit_screen('shelf selection')
  await press_button(page, 'Done')
  await page.getByRole('textbox').fill('ليلة')
  await visit_screen('shelf without audio')
  await page.getByRole('button', { name: 'Audio not on this device' }).click()
  await visit_screen('book without audio')
  await press_button(page, 'Back')
  await press_button(page, 'Clear search')
  await press_button(page, 'Show as list')
  await visit_screen('shelf list')
  await page.getByRole('textbox').fill('crusoe')
  await get_shelf_book(page, LONG_TITLE).click()
  await visit_screen('long title')
  await visit_dialog('mark unfinished', 'Mark unfinished')
  await press_button(page, 'Back')
  await press_button(page, 'Clear search')
}

const tour_book = async ({ page, visit_screen, visit_dialog }) => {
  await get_shelf_book(page, FEATURED_TITLE).click()
  await visit_screen('book detail')
  for (const name of ['Free up space', 'Remove']) await visit_dialog(name.toLowerCase(), 'More actions', name)
  await visit_dialog('calendar', 'Mark finished', 'Choose a date')
  await visit_dialog('note menu', /^Options for quote/)
  await press_button(page, 'Show all 15 chapters')
  await visit_screen('chapter list')
  await press_button(page, 'Back')
  await press_button(page, 'Rate and review')
  await visit_screen('rate and review')
  await page.getByRole('textbox').fill('The moor is the best character.')
  await visit_screen('review text')
  await press_button(page, 'Back')
  await visit_screen('discard changes')
  await press_button(page, 'Discard')
  await press_button(page, 'Edit')
  await visit_screen('edit book')
  await press_button(page, 'Find cover')
  await get_button(page, 'Use cover 1').waitFor()
  await visit_screen('cover search')
  await press_button(page, 'Back')
  await get_field(page, 'Year').fill('soon')
  await press_button(page, 'Save')
  await visit_screen('invalid field')
  await press_button(page, 'Back')
  await press_button(page, 'Discard')
}

const tour_player = async ({ page, visit_screen, visit_dialog }) => {
  await press_button(page, /^Open player/)
  await visit_screen('player')
  for (const name of ['Chapters', 'Position history', 'Go to time', 'Speed', 'Sleep timer', 'Add bookmark', 'Add quote']) {
    await visit_dialog(name.toLowerCase(), name)
  }
  await run_playback_command(page, 'start_sleep_timer', { choice: 30 })
  await press_button(page, 'Previous chapter')
  await visit_screen('player with timer and toast')
  await press_button(page, 'Close player')
}

const tour_tabs = async ({ page, visit_screen, visit_dialog }) => {
  await open_tab(page, 'Journal')
  for (const name of ['History', 'Statistics', 'Notes']) {
    await open_tab(page, name)
    await visit_screen(name.toLowerCase())
  }
  await visit_dialog('export menu', 'Export')
  await open_tab(page, 'Discover')
  await page.getByRole('link').first().waitFor()
  await visit_screen('discover')
  await set_offline(page, true)
  await page.getByRole('radio', { name: 'Funny' }).click()
  await wait_for_text(page, 'You are offline')
  await visit_screen('discover offline')
  await set_offline(page, false)
}

const tour_settings = async ({ page, visit_screen, visit_dialog }) => {
  await open_tab(page, 'Settings')
  await visit_screen('settings')
  await page.getByRole('switch', { name: 'Position sync' }).click()
  await wait_for_text(page, /^Synced$/)
  await visit_screen('sync settings')
  await press_button(page, 'Link another device')
  await wait_for_text(page, /^\w{5}-\w{5}$/)
  await visit_dialog('pairing code')
  for (const name of ['Enter a code', 'Server address', 'Unlink this device']) await visit_dialog(name.toLowerCase(), name)
  await choose_files(page, [VERSION_1_EXPORT_PATH], 'Restore from export')
  await visit_dialog('restore')
  await press_button(page, /^Storage used/)
  await visit_screen('storage')
}

const tour_import = async ({ page, visit_screen, visit_dialog }) => {
  const build_tracks = (album, length) => Array.from({ length }, (_, index) => [`${album}/part ${index + 1}.mp3`, build_audio({ album })])
  const entries = [...build_tracks('Kim', 8), ...build_tracks('Heidi', 1), ['Ivanhoe/ivanhoe.flac', 'not audio']]
  await open_tab(page, 'Shelf')
  await open_import(page)
  await visit_screen('import')
  await choose_files(page, [{ name: 'Classics.zip', mimeType: 'application/zip', buffer: await build_zip(Object.fromEntries(entries)) }])
  await get_button(page, 'Continue').waitFor()
  await visit_screen('import checklist')
  await press_button(page, 'Continue')
  await wait_for_text(page, 'Add more')
  await visit_screen('import review')
  await visit_dialog('track order', 'Show all 8 tracks')
  await visit_dialog('move track', /^1 part 1/)
  await visit_dialog('merge', 'Merge Kim')
  await visit_dialog('split', 'Split Kim')
  await press_button(page, 'Add to shelf')
  await wait_for_text(page, 'added to your shelf')
  await visit_screen('toast')
}

/** Awaits `on_screen(name)` at each state, once it has settled. */
export const tour_screens = async ({ page, on_screen }) => {
  const visit_screen = async (name) => {
    // A touch screen has no hover.
    await page.mouse.move(-1, -1)
    await wait_for_stable_layout(page)
    await on_screen(name)
  }

  const visit_dialog = async (name, button_name, menu_item_name) => {
    if (button_name) await press_button(page, button_name)
    if (menu_item_name) await choose_menu_item(page, menu_item_name)
    const close_button = get_button(page.getByRole('dialog'), /^(Cancel|Close|Done)$/)
    await close_button.click({ trial: true })
    await visit_screen(name)
    await close_button.click()
    await page.getByRole('dialog').waitFor({ state: 'detached' })
  }

  const tour = { page, visit_screen, visit_dialog }
  await tour_empty_library(tour)
  await seed_showcase_library(page)
  for (const tour_area of [tour_shelf, tour_book, tour_tabs, tour_player, tour_settings, tour_import]) await tour_area(tour)
}
