import assert from 'node:assert/strict'
import { mock, test } from 'node:test'

import { create_api_error } from '#app/api/create-api-client.js'
import { get_cache_id, get_current_page, load_suggestions, open_link } from '#app/discover/suggestions.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { open_memory_storage } from '#test/support/records.js'

const start_discover = async () => {
  const storage = await open_memory_storage()
  const server = { page_count: 3, error_code: null }
  const send_request = async ({ query: { mood, page } }) => {
    if (server.error_code) throw create_api_error(server.error_code)
    const item = { title: `${mood} ${page}`, author: '', coverUrl: 'https://images.test/1.jpg', link: 'https://recordings.test/1' }
    return { data: { items: page <= server.page_count ? [item] : [] } }
  }
  const load_page = (params) =>
    load_suggestions({ api_client: { send_request }, storage, clock: create_fake_clock(), mood: 'Funny', ...params })
  const get_title = (mood = 'Funny') => {
    const page = get_current_page({ view: storage.discover_view.get(), mood })
    return storage.suggestion_cache.get(get_cache_id({ mood, page })).items[0].title
  }
  await load_page()
  return { storage, server, load_page, get_title }
}

test('refresh moves through the pages of one mood and starts again after the last', async () => {
  const { load_page, get_title } = await start_discover()
  await load_page({ mood: 'Mystery' })
  for (const expected_title of ['Funny 2', 'Funny 3', 'Funny 1', 'Funny 2']) {
    await load_page({ is_next_page: true })
    assert.deepEqual([get_title(), get_title('Mystery')], [expected_title, 'Mystery 1'])
  }
})

test('a page that the catalog no longer has leaves the cache', async () => {
  const { storage, server, load_page, get_title } = await start_discover()
  await load_page({ is_next_page: true })
  server.page_count = 1
  await load_page()
  assert.equal(get_title(), 'Funny 1')
  assert.deepEqual(storage.suggestion_cache.list_ids(), ['Funny-1'])
})

test('a failed refresh keeps the page, and an offline refresh cycles through the cached pages', async () => {
  const { server, load_page, get_title } = await start_discover()
  await load_page({ is_next_page: true })
  for (const [code, expected_title] of [['unreachable', 'Funny 2'], ['offline', 'Funny 1'], ['offline', 'Funny 2']]) {
    server.error_code = code
    await assert.rejects(load_page({ is_next_page: true }), { code })
    assert.equal(get_title(), expected_title)
  }
})

test('a link opens only when it is a web address and the device is online', async () => {
  const open_url = mock.fn()
  const open_address = (url, is_online = true) =>
    open_link({ network_monitor: { is_online: async () => is_online }, url_handler: { open_url }, url })
  await assert.rejects(open_address('https://recordings.test/1', false), { message: 'Internet connection needed' })
  await assert.rejects(open_address('tel:5550100'), { code: 'link_failed' })
  await open_address('https://recordings.test/2')
  assert.deepEqual(open_url.mock.calls.map((call) => call.arguments), [[{ url: 'https://recordings.test/2' }]])
})
