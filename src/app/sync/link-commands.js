// Linking this device to a group by pairing code, and unlinking it.

import { get_user_message, UserError } from '#app/common/user-error.js'
import { EMPTY_REGISTRATION } from '#app/storage/schemas/sync.js'
import {
  device_response_schema, normalize_pairing_code, PAIRING_CODE_LENGTH, PAIRING_CODE_LIFETIME_MS,
  pairing_code_response_schema, pairing_code_schema
} from '#shared/sync-api.js'

const POLL_INTERVAL_MS = 2000

const MALFORMED_CODE_MESSAGE = `Enter the ${PAIRING_CODE_LENGTH} letters and digits shown on the other device.`
const OWN_CODE_MESSAGE = 'That is this device’s own code. Enter it on the other device.'

const throw_unlink_error = (cause) => {
  throw new UserError({ code: cause.code, message: `Sync is off, but this device is not unlinked yet. ${get_user_message(cause)}`, cause })
}

/** Splits a code into two groups for display. */
export const format_pairing_code = (code) => `${code.slice(0, PAIRING_CODE_LENGTH / 2)}-${code.slice(PAIRING_CODE_LENGTH / 2)}`

/** Stores and returns the number of devices in this device's group. */
export const refresh_device_count = async ({ storage, send_request }) => {
  const { data: { deviceCount } } = await send_request({ path: '/devices/me', schema: device_response_schema })
  storage.sync_registration.update((record) => ({ ...record, deviceCount, needsLink: record.needsLink && deviceCount === 1 }))
  return deviceCount
}

export const create_link_commands = ({ storage, clock, run_exclusively, run_connected, open_connection, sync_now }) => {
  const own_codes = new Set()

  const fetch_device_count = () => run_connected(({ send_request }) => refresh_device_count({ storage, send_request }))

  const send_post = (request) => run_connected(({ send_request }) => send_request({ method: 'POST', ...request }))

  /** Resolves with the previous servers that did not answer. They may no longer exist, so only the next call retries them. */
  const delete_registrations = async () => {
    const { serverUrl: server_url, previousServerUrls: previous_urls } = storage.sync_registration.get()
    if (server_url !== null) await open_connection(server_url).delete_device().catch(throw_unlink_error)
    const results = await Promise.allSettled(previous_urls.map((url) => open_connection(url).delete_device()))
    const failed_urls = previous_urls.filter((url, index) => results[index].status === 'rejected')
    for (const table of [storage.sync_queue, storage.sync_remote]) table.list_ids().forEach((sync_key) => table.remove(sync_key))
    storage.sync_registration.set({ ...EMPTY_REGISTRATION, previousServerUrls: failed_urls })
    return failed_urls
  }

  return {
    /** Passes a new code to `on_code`. Resolves with true once a device has joined, and with false after `signal` aborts. */
    issue_pairing_code: async ({ on_code, signal }) => {
      const initial_count = await fetch_device_count()
      const expiry_ms = clock.get_time_ms() + PAIRING_CODE_LIFETIME_MS
      const { data: { code } } = await send_post({ path: '/pairing-codes', schema: pairing_code_response_schema })
      own_codes.add(code)
      on_code(code)

      let is_linked = false
      while (!is_linked && !signal.aborted) {
        if (clock.get_time_ms() >= expiry_ms) throw new UserError({ code: 'expired_pairing_code', message: 'The code has expired.' })
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
        // The code stays valid while a poll fails.
        is_linked = await fetch_device_count().then((device_count) => device_count > initial_count, () => false)
      }
      if (is_linked) await sync_now()
      return is_linked
    },

    /** Joins the group that issued the typed `code_text`, and exchanges positions with it. */
    redeem_pairing_code: async ({ code_text }) => {
      const code = normalize_pairing_code(code_text)
      if (!pairing_code_schema.safeParse(code).success) {
        throw new UserError({ code: 'malformed_pairing_code', message: MALFORMED_CODE_MESSAGE })
      }
      if (own_codes.has(code)) throw new UserError({ code: 'own_pairing_code', message: OWN_CODE_MESSAGE })
      await send_post({ path: '/pairings', body: { code } })
      await sync_now()
    },

    /** Turns sync off first, so that a kill or a lost response cannot make the device register and push again. */
    unlink_device: async () => {
      storage.settings.patch({ syncEnabled: false })
      return run_exclusively(delete_registrations)
    }
  }
}
