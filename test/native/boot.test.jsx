/** @jest-environment @shopify/react-native-skia/jestEnv.js */

// Boots index.js with the real adapters and libraries over the fake native modules. It is one test because the app starts once per process.

import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Appearance, AppRegistry, Platform } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { open_storage } from '#app/storage/open-storage.js'
import { key_value_store } from '#native/key-value-store.js'
import { select_documents } from '#test/fakes/libraries/documents-picker.js'
import { create_incoming_files, emit_url, press_back, set_foreground } from '#test/fakes/libraries/react-native.js'
import { read_shared_item } from '#test/fakes/libraries/share.js'
import { advance_audio, is_audible, player, press_remote_control } from '#test/fakes/libraries/track-player.js'
import { decode_image } from '#test/support/decode-image.js'
import { find_by_role, press_control, report_layouts, wait_for_text } from '#test/support/jest/screens.js'

jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default)

// With a cold cache, Jest transforms the whole app during the test.
const TEST_TIMEOUT_MS = 300_000
const M4B_BYTES = readFileSync('test/fixtures/imports/lantern-keeper.m4b')
const ZIP_BYTES = readFileSync('test/fixtures/imports/salt-road.zip')

const play_audio = (elapsed_ms) => act(() => advance_audio(elapsed_ms))

const load_root_component = async () => {
  const register_spy = jest.spyOn(AppRegistry, 'registerComponent')
  await import('../../index.js')
  expect(register_spy.mock.calls).toEqual([['Flyleaf', expect.any(Function)]])
  return register_spy.mock.calls[0][1]()
}

const import_books = async () => {
  await press_control('Import')
  select_documents({ 'Lantern Keeper 100%.m4b': M4B_BYTES })
  await press_control('Choose files')
  await press_control('Add to shelf')
  await find_by_role('button', /^The Lantern Keeper, Odile Marchbank/)

  await act(async () => create_incoming_files({ 'Salt Road.zip': ZIP_BYTES }).forEach(emit_url))
  await press_control('Add to shelf')
  await find_by_role('button', /^The Salt Road, Perrin Ashgrove/)
}

const start_playback = async () => {
  await press_control(/^The Lantern Keeper/)
  await wait_for_text('Chapters · 12')
  await press_control('Play')
  await play_audio(2000)
  expect(is_audible()).toBe(true)
  const [{ url, artwork }] = player.tracks
  expect(url).toMatch(/^file:.*\.m4b$/)
  expect(readFileSync(fileURLToPath(url)).equals(M4B_BYTES)).toBe(true)
  expect((await decode_image(readFileSync(fileURLToPath(artwork)))).width).toBeGreaterThan(0)
}

// Android destroys the activity, and with it the React tree, while JavaScript keeps running.
const pause_from_lock_screen = async (Root) => {
  act(() => set_foreground(false))
  screen.unmount()
  await play_audio(5500)
  press_remote_control('remote-pause')
  await play_audio(2000)
  expect(is_audible()).toBe(false)
  const [{ positionMs }] = (await open_storage({ key_value_store })).positions.list_records()
  expect(player.position).toBeCloseTo(7.5, 0)
  expect(player.position * 1000 - positionMs).toBeLessThan(1000)

  set_foreground(true)
  render(<Root />)
  await find_by_role('button', 'Play')
}

/** Each step is `[control name, expected text, role of the control]`. */
const visit_screens = async (steps) => {
  for (const [name, expected_text, role] of steps) {
    await press_control(name, role)
    await report_layouts()
    await wait_for_text(expected_text)
  }
}

const open_every_screen = () => visit_screens([
  [/^Open player/, 'Now playing'],
  ['Speed', 'Speed for this book'], ['Done', 'Now playing'],
  ['Sleep timer', 'End of chapter'], ['Cancel', 'Now playing'],
  // One more bookmark than Book Detail previews.
  ...Array(6).fill([['Add bookmark', 'Save'], ['Save', 'Bookmark saved']]).flat(),
  ['Chapters', /^Chapters/], ['Close', 'Now playing'],
  ['Close player', 'Shelf'],
  [/^The Lantern Keeper, /, 'Chapters · 12'],
  ['Edit', 'Edit book'], ['Back', 'Chapters · 12'],
  ['Rate and review', 'Save'], ['Back', 'Chapters · 12'],
  ['More actions', 'Find cover'], ['Find cover', /server address/, 'menuitem'], ['Back', 'Chapters · 12'],
  ['Show all 6 bookmarks', 'Bookmarks'],
  ['Journal', 'History', 'tab'], ['Statistics', 'Total listening time', 'tab'], ['Notes', /The Lantern Keeper/, 'tab'],
  ['Discover', /server address/, 'tab'],
  ['Settings', 'Export library (JSON)', 'tab'], [/^Export library/, 'Settings'],
  [/^Storage used/, 'The Salt Road']
])

const swipe_from_edge = (translationX) => fireGestureHandler(getByGestureTestId('edge-swipe'), [{ translationX, velocityX: 0 }])

const go_back = () => act(async () => Platform.OS === 'ios' ? swipe_from_edge(120) : press_back())

const leave_edited_book = async () => {
  await visit_screens([['Shelf', 'The Salt Road', 'tab'], [/^The Salt Road, /, /^Chapters/], ['Edit', 'Edit book']])
  fireEvent.changeText(screen.getByLabelText('Title'), 'Unsaved title')
  if (Platform.OS === 'ios') await act(async () => swipe_from_edge(30))
  expect(screen.queryByText('Discard your changes?')).toBeNull()
  await go_back()
  await wait_for_text('Discard your changes?')
  // The centered view is the one that is limited in width.
  expect(screen.getByTestId(Platform.OS === 'ios' ? 'modal-surface-outer-layer' : 'modal-surface')).toHaveStyle({ width: 480 })
  await go_back()
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unsaved title')
  await go_back()
  await press_control('Discard')
  await go_back()
  await find_by_role('heading', 'Shelf')
}

const check_native_controls = async () => {
  await press_control(/^Open player/)
  const { role, accessibilityRole } = screen.getByLabelText('Position').props
  expect(role ?? accessibilityRole).toBe('adjustable')
  await visit_screens([['Close player', 'Shelf'], ['Settings', 'Appearance', 'tab']])
  const scheme_spy = jest.spyOn(Appearance, 'setColorScheme')
  await act(async () => fireEvent.press(screen.getByLabelText('Dark')))
  expect(scheme_spy.mock.calls).toEqual([['dark']])
}

test('the app imports books, plays one, takes a lock-screen pause and opens every screen', async () => {
  const console_spies = ['error', 'warn'].map((method_name) => jest.spyOn(console, method_name))
  const Root = await load_root_component()
  render(<Root />)
  await import_books()
  await start_playback()
  await pause_from_lock_screen(Root)
  await open_every_screen()
  expect(JSON.parse(read_shared_item().text).books).toHaveLength(2)
  await leave_edited_book()
  await check_native_controls()
  expect(console_spies.flatMap((spy) => spy.mock.calls)).toEqual([])
}, TEST_TIMEOUT_MS)
