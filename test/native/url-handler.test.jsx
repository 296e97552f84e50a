import { Linking } from 'react-native'

import { document_picker } from '#native/document-picker.js'
import { create_file_system } from '#native/file-system.js'
import { create_url_handler } from '#native/url-handler.js'
import { declare_contract_tests } from '#test/contracts/run-contract.js'
import { contract } from '#test/contracts/url-handler.js'
import { content_provider } from '#test/fakes/libraries/file-access.js'
import { IS_IOS } from '#test/fakes/libraries/phone-storage.js'
import { create_incoming_files, emit_url } from '#test/fakes/libraries/react-native.js'

const file_system = create_file_system()

// The fakes settle within one turn of the event loop.
const flush_promises = () => new Promise((resolve) => setImmediate(resolve))

const open_with_app = async (content_by_name) => {
  create_incoming_files(content_by_name).forEach(emit_url)
  await flush_promises()
}

const launch_app = async (initial_url = null) => {
  Linking.getInitialURL.mockResolvedValue(initial_url)
  const url_handler = create_url_handler()
  await flush_promises()
  return url_handler
}

const take_pending_sources = (url_handler) => {
  const sources = []
  url_handler.subscribe_incoming_files((incoming_sources) => sources.push(...incoming_sources))()
  return sources
}

declare_contract_tests({
  test,
  contract,
  create_subject: async () => ({
    url_handler: await launch_app(),
    file_system,
    open_with_app,
    list_opened_urls: () => Linking.openURL.mock.calls.flat()
  })
})

test('the file that launched the app, and one that follows during start-up, go to the first subscriber only', async () => {
  const url_handler = await launch_app(create_incoming_files({ 'a.m4b': 'audio' })[0])
  await open_with_app({ 'b.m4b': 'audio' })
  expect(take_pending_sources(url_handler)).toMatchObject([{ name: 'a.m4b' }, { name: 'b.m4b' }])
  expect(take_pending_sources(url_handler)).toEqual([])
})

test('a tap on the playback notification is not a file', async () => {
  const url_handler = await launch_app('trackplayer://notification.click')
  emit_url('trackplayer://notification.click')
  await flush_promises()
  expect(take_pending_sources(url_handler)).toEqual([])
})

test('a file that cannot be described is still delivered', async () => {
  const url_handler = await launch_app()
  content_provider.has_document_columns = false
  const [uri] = IS_IOS ? ['file:///missing.m4b'] : create_incoming_files({ 'a.m4b': 'audio' })
  emit_url(uri)
  await flush_promises()
  expect(take_pending_sources(url_handler)).toMatchObject([{ uri, size_bytes: null, is_directory: false }])
})

if (IS_IOS) {
  test('every file of a launch is delivered, and releasing them empties the Inbox', async () => {
    const sources = take_pending_sources(await launch_app(create_incoming_files({ '1.mp3': 'audio', '2.mp3': 'audio' })[0]))
    expect(sources).toHaveLength(2)
    await document_picker.release_sources({ sources })
    expect(await file_system.list_directory({ path: 'Inbox' })).toEqual([])
  })

  test('an ordinary launch removes what a killed import left in the Inbox', async () => {
    create_incoming_files({ 'a.m4b': 'audio' })
    expect(take_pending_sources(await launch_app())).toEqual([])
    expect(await file_system.list_directory({ path: 'Inbox' })).toEqual([])
  })
}
