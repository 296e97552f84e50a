// Linking this device to a group by pairing code, and unlinking it.

import { UserError } from '#app/common/user-error.js'
import {
  device_response_schema, normalize_pairing_code, PAIRING_CODE_LENGTH, pairing_code_response_schema, pairing_code_schema
} from '#shared/sync-api.js'

const MALFORMED_CODE_MESSAGE = `Enter the ${PAIRING_CODE_LENGTH} letters and digits shown on the other device.`
const OWN_CODE_MESSAGE = 'That is this device’s own code. Enter it on the other device.'

/** Splits a code into two groups for display. */
export const format_pairing_code = (code) => `${code.slice(0, PAIRING_CODE_LENGTH / 2)}-${code.slice(PAIRING_CODE_LENGTH / 2)}`

/** Stores and returns the number of devices in this device's group. */
export const refresh_device_count = async ({ storage, send_request }) => {
  const { data: { deviceCount } } = await send_request({ path: '/devices/me', schema: device_response_schema })
  storage.sync_registration.update((record) => ({ ...record, deviceCount, needsLink: record.needsLink && deviceCount === 1 }))
  return deviceCount
}

export const create_link_commands = ({ storage, run_exclusively, run_connected, open_connection, sync_now }) => {
  const own_codes = new Set()

  return {
    /** Resolves with `{ code, device_count }`. A larger count from `fetch_device_count` means that the code has been used. */
    create_pairing_code: () => run_connected(async ({ send_request }) => {
      const device_count = await refresh_device_count({ storage, send_request })
      const { data: { code } } = await send_request({ method: 'POST', path: '/pairing-codes', schema: pairing_code_response_schema })
      own_codes.add(code)
      return { code, device_count }
    }),

    fetch_device_count: () => run_connected(({ send_request }) => refresh_device_count({ storage, send_request })),

    /** Joins the group that issued the typed `code_text`, and exchanges positions with it. */
    redeem_pairing_code: async ({ code_text }) => {
      const code = normalize_pairing_code(code_text)
      if (!pairing_code_schema.safeParse(code).success) throw new UserError({ code: 'malformed_pairing_code', message: MALFORMED_CODE_MESSAGE })
      if (own_codes.has(code)) throw new UserError({ code: 'own_pairing_code', message: OWN_CODE_MESSAGE })
      await run_connected(({ send_request }) => send_request({ method: 'POST', path: '/pairings', body: { code } }))
      await sync_now()
    },

    /** Turns sync off first, so that a kill or a lost response cannot make the device register and push again. */
    unlink_device: async () => {
      storage.settings.patch({ syncEnabled: false })
      await run_exclusively(async () => {
        const server_url = storage.sync_registration.get().serverUrl
        if (server_url !== null) await open_connection(server_url).delete_device()
        for (const table of [storage.sync_queue, storage.sync_remote]) table.list_ids().forEach((sync_key) => table.remove(sync_key))
        storage.sync_registration.remove()
      })
    }
  }
}
