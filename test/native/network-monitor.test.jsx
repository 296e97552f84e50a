import { create_network_monitor } from '#native/network-monitor.js'
import { contract } from '#test/contracts/network-monitor.js'
import { declare_contract_tests } from '#test/contracts/run-contract.js'
import { set_connected } from '#test/fakes/libraries/netinfo.js'

declare_contract_tests({
  test,
  contract,
  create_subject: () => ({ network_monitor: create_network_monitor(), set_offline: (is_offline) => set_connected(!is_offline) })
})

test('an unknown connection state counts as online', async () => {
  set_connected(null)
  expect(await create_network_monitor().is_online()).toBe(true)
})

test('checking connectivity sends no request', async () => {
  const fetch_spy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 })
  expect(await create_network_monitor().is_online()).toBe(true)
  expect(fetch_spy).not.toHaveBeenCalled()
})
