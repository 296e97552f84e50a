// A portal renders one update late. React Native handles a `value` that lags a keystroke by rewriting the native text,
// which moves the caret. These tests run its real `TextInput`, because the preset's mock omits that logic.

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Provider as StoreProvider } from 'react-redux'

import { OverlayStackContext } from '#app/components/common/overlay.jsx'
import { TrackList } from '#app/components/import/track-list.jsx'
import { ThemedRoot } from '#app/components/layout/themed-root.jsx'
import { NoteEditor } from '#app/components/notes/note-editor.jsx'
import { GoToTimeDialog } from '#app/components/player/go-to-time-dialog.jsx'
import { EnterCodeDialog } from '#app/components/settings/sync-dialogs.jsx'
import { AppContext } from '#app/hooks/use-app-context.js'
import { BackHandlersContext } from '#app/hooks/use-back-press.js'
import { create_store } from '#app/store/create-store.js'
import { press_control } from '#test/support/jest/screens.js'
import { build_book, open_memory_storage } from '#test/support/records.js'

jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default)
jest.unmock('react-native/Libraries/Components/TextInput/TextInput')
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({ __esModule: true, default: () => mock_view_commands }))

const mock_view_commands = { setTextAndSelection: jest.fn() }
const BOOK = build_book()
const TRACKS = [{ path: 'a.mp3', name: 'a.mp3', duration_ms: 1000, tags: {} }]

const CASES = [
  { label: 'Note', element: <NoteEditor kind='bookmark' book_id={BOOK.id} position_ms={0} /> },
  { label: 'Time', element: <GoToTimeDialog book={BOOK} /> },
  { label: 'Code', element: <EnterCodeDialog /> },
  { label: 'New position', element: <TrackList tracks={TRACKS} />, opener_name: /^1/ }
]

const render_in_app = async (element) => {
  const context = { storage: await open_memory_storage(), playback: {} }
  render(
    <StoreProvider store={create_store({ context })}>
      <AppContext value={context}>
        <BackHandlersContext value={new Set()}>
          <OverlayStackContext value={{ overlay_ids: [], set_overlay_ids: () => {} }}>
            <ThemedRoot>{element}</ThemedRoot>
          </OverlayStackContext>
        </BackHandlersContext>
      </AppContext>
    </StoreProvider>
  )
}

test.each(CASES)('typing in the dialog field $label never rewrites the native text', async ({ label, element, opener_name }) => {
  await render_in_app(element)
  if (opener_name) await press_control(opener_name)
  const input = await screen.findByLabelText(label)
  mock_view_commands.setTextAndSelection.mockClear()
  await act(async () => fireEvent(input, 'change', { nativeEvent: { text: '12', eventCount: 1 } }))

  expect(screen.getByLabelText(label).props.text).toBe('12')
  expect(mock_view_commands.setTextAndSelection.mock.calls.map(([, , text]) => text)).toEqual([])
})
