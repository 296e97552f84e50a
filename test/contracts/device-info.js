// Subject: `device_info`.

import { assert } from 'chai'

export const contract = {
  'get_device_id resolves with the same id each time': async ({ device_info }) => {
    const device_id = await device_info.get_device_id()
    assert.match(device_id, /^[0-9a-f-]{16,}$/i)
    assert.equal(await device_info.get_device_id(), device_id)
  }
}
