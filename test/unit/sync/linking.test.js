// Tokens, pairing codes and unlinking.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { set_server_address } from '#app/api/server-url.js'
import { MINUTE_MS } from '#app/common/clock.js'
import { normalize_pairing_code } from '#shared/sync-api.js'
import { SERVER_URL, start_cluster } from '#test/support/sync-cluster.js'

const get_link_state = (device) => {
  const { deviceCount, needsLink } = device.storage.sync_registration.get()
  return [device.get_status(), deviceCount, needsLink]
}

const issue_code = (device) => new Promise((resolve) => {
  const outcome = device.sync.issue_pairing_code({ signal: new AbortController().signal, on_code: (code) => resolve({ code, outcome }) })
    .catch((error) => error.code)
})

test('a typed code ignores case, spaces and dashes, and reads O as 0, and I and L as 1', () => {
  assert.equal(normalize_pairing_code(' oIl2３ – ab\u200bc-de\n'), '01123ABCDE')
})

test('the device that shows a code learns of the link and pulls, and refused codes name their cause', async (test_context) => {
  const { add_device, advance_time } = start_cluster(test_context)
  const [phone, tablet] = [await add_device(), await add_device()]
  tablet.move_to(MINUTE_MS)
  for (const device of [phone, tablet]) device.set_sync_enabled(true)
  const { code, outcome } = await issue_code(phone)
  await assert.rejects(phone.sync.redeem_pairing_code({ code_text: code }), { code: 'own_pairing_code' })
  await assert.rejects(tablet.sync.redeem_pairing_code({ code_text: code.slice(1) }), { code: 'malformed_pairing_code' })
  await assert.rejects(tablet.sync.redeem_pairing_code({ code_text: '00000-00000' }), { code: 'unknown_pairing_code' })
  await tablet.sync.redeem_pairing_code({ code_text: code })
  await advance_time(2000)
  assert.deepEqual([await outcome, get_link_state(phone), phone.get_stored_position()], [true, ['synced', 2, false], MINUTE_MS])

  const unused = await issue_code(phone)
  phone.clock.advance_time(10 * MINUTE_MS)
  await advance_time(2000)
  assert.equal(await unused.outcome, 'expired_pairing_code')
})

test('a token that the server no longer knows is replaced, and linking again restores the positions', async (test_context) => {
  const { add_group, sync_devices, link_devices, reset_servers } = start_cluster(test_context)
  const [phone, tablet] = await add_group()
  phone.move_to(MINUTE_MS)
  await sync_devices(phone)
  reset_servers()
  await sync_devices(phone)
  assert.deepEqual(get_link_state(phone), ['synced', 1, true])
  await link_devices(phone, tablet)
  assert.deepEqual([get_link_state(phone), get_link_state(tablet)], [['synced', 2, false], ['synced', 2, false]])
  assert.equal(tablet.get_stored_position(), MINUTE_MS)
})

test('the token is only in the credentials directory, and a device whose file is damaged is asked to link again', async (test_context) => {
  const { add_group, wait_until_idle } = start_cluster(test_context)
  const [phone] = await add_group()
  const [[path, token]] = phone.files
  const stored_text = Object.values(phone.key_value_store.items_by_instance).flatMap((items) => [...items.values()]).join()
  assert.deepEqual([path.startsWith('credentials/'), stored_text.includes(token)], [true, false])
  phone.files.set(path, token.slice(0, 10))
  await phone.restart_app()
  await wait_until_idle()
  assert.deepEqual(get_link_state(phone), ['synced', 1, true])
})

test('a token is sent only to the server that issued it, and returning to that server keeps the link', async (test_context) => {
  const { add_group, advance_time } = start_cluster(test_context)
  const [phone] = await add_group()
  phone.move_to(MINUTE_MS)
  phone.network.get_fault = () => set_server_address({ ...phone, address_text: 'other.example.test' })
  await advance_time(1000)
  assert.deepEqual(get_link_state(phone), ['synced', 1, true])
  phone.network.get_fault = () => {}
  set_server_address({ ...phone, address_text: ' ' })
  await advance_time(0)
  assert.deepEqual(get_link_state(phone), ['synced', 2, false])

  const list_tokens = (server_url) => {
    const requests = phone.network.requests.filter(({ origin }) => origin === server_url)
    return [...new Set(requests.flatMap(({ headers }) => headers.Authorization ?? []))]
  }
  const tokens = [SERVER_URL, 'https://other.example.test'].flatMap(list_tokens)
  assert.deepEqual([tokens.length, new Set(tokens).size], [2, 2])
})

test('without a server address sync says so, and starts once one is set', async (test_context) => {
  const { add_device, advance_time } = start_cluster(test_context)
  const device = await add_device({ server_url: null })
  device.set_sync_enabled(true)
  await advance_time(5000)
  assert.deepEqual([device.sync.get_state().failure.code, device.network.requests], ['no_server_address', []])
  set_server_address({ ...device, address_text: SERVER_URL })
  await advance_time(0)
  assert.equal(device.get_status(), 'synced')
})

test('unlinking can be repeated after a lost response, removes the token and keeps local positions', async (test_context) => {
  const { add_group, advance_time, sync_devices } = start_cluster(test_context)
  const [phone, tablet] = await add_group()
  phone.move_to(MINUTE_MS)
  await sync_devices(phone)
  phone.network.requests.length = 0
  phone.network.get_fault = () => 'lose_response'
  await assert.rejects(phone.sync.unlink_device(), { code: 'unreachable', message: /^Sync is off, but this device is not unlinked/ })
  phone.network.get_fault = () => {}
  await advance_time(10_000)
  await phone.sync.unlink_device()

  await sync_devices(tablet)
  assert.deepEqual(phone.network.requests.map(({ method }) => method), ['DELETE', 'DELETE'])
  assert.deepEqual([get_link_state(phone), get_link_state(tablet)], [['off', 1, false], ['synced', 1, false]])
  assert.deepEqual([phone.files.size, phone.storage.sync_remote.list_ids(), phone.get_stored_position()], [0, [], MINUTE_MS])
})

test('unlinking also deletes the device on a previous server, and reports one that does not answer', async (test_context) => {
  const { add_group, sync_devices } = start_cluster(test_context)
  const [phone, tablet] = await add_group()
  for (const address_text of ['gone.example.test', 'current.example.test']) {
    set_server_address({ ...phone, address_text })
    await sync_devices(phone)
  }
  phone.network.get_fault = ({ origin }) => origin === 'https://gone.example.test' && 'lose_request'
  assert.deepEqual(await phone.sync.unlink_device(), ['https://gone.example.test'])
  await sync_devices(tablet)
  assert.deepEqual([get_link_state(tablet), phone.files.size], [['synced', 1, false], 1])

  phone.network.get_fault = () => {}
  assert.deepEqual([await phone.sync.unlink_device(), phone.files.size], [[], 0])
})
