// Subject: `url_handler`, `file_system`, `open_with_app(content_by_name)`, and `list_opened_urls()`.

import { assert } from 'chai'

import { wait_until } from './run-contract.js'

const collect_sources = (url_handler) => {
  const sources = []
  url_handler.subscribe_incoming_files((incoming_sources) => sources.push(...incoming_sources))
  return sources
}

export const contract = {
  'an incoming file is delivered as a readable source': async ({ url_handler, file_system, open_with_app }) => {
    const sources = collect_sources(url_handler)
    await open_with_app({ 'Émile 100%.m4b': 'audio' })
    await wait_until(() => sources.length > 0)
    assert.include(sources[0], { name: 'Émile 100%.m4b', size_bytes: 5, is_directory: false })
    await file_system.copy_source({ uri: sources[0].uri, path: 'copy' })
    assert.equal(await file_system.read_text({ path: 'copy' }), 'audio')
  },

  'open_url passes the link to the system': async ({ url_handler, list_opened_urls }) => {
    await url_handler.open_url({ url: 'https://example.test/b/1' })
    assert.deepEqual(list_opened_urls(), ['https://example.test/b/1'])
  }
}
