// Authenticated requests to one server, with the token that this server issued. The caller never overlaps calls.

import { token_response_schema } from '#shared/sync-api.js'

import { read_token, remove_token, write_token } from './token-files.js'

/** Once `close_connection` has been called, no further request is sent. */
export const create_connection = ({ storage, file_system, api_client, server_url }) => {
  const abort_controller = new AbortController()
  let token = null

  const send_with_token = (request) => api_client.send_request({ ...request, server_url, token, signal: abort_controller.signal })

  const register_device = async () => {
    token = null
    const { data } = await send_with_token({ method: 'POST', path: '/devices', schema: token_response_schema })
    // A new token is alone in its group, also on a phone that was restored from the backup of a linked one.
    storage.sync_registration.update((record) => ({ ...record, deviceCount: 1, needsLink: record.needsLink || record.deviceCount > 1 }))
    await write_token({ file_system, server_url, token: data.token })
    return data.token
  }

  const load_token = async () => {
    token ??= await read_token({ file_system, server_url }) ?? await register_device()
    const registration = storage.sync_registration.get()
    if (registration.serverUrl === server_url) return
    const previousServerUrls = [...registration.previousServerUrls, registration.serverUrl].filter((url) => url && url !== server_url)
    storage.sync_registration.patch({ serverUrl: server_url, previousServerUrls, syncedAt: null })
  }

  /** Takes the parameters of `api_client.send_request`. Registers on first use, and again when the server no longer knows the token. */
  const send_request = async (request) => {
    await load_token()
    try {
      return await send_with_token(request)
    } catch (error) {
      if (error.code !== 'unauthorized') throw error
      storage.sync_registration.patch({ needsLink: true })
      token = await register_device()
      return send_with_token(request)
    }
  }

  const delete_device = async () => {
    token = await read_token({ file_system, server_url })
    if (token === null) return
    await send_with_token({ method: 'DELETE', path: '/devices/me' }).catch((error) => {
      if (error.code !== 'unauthorized') throw error
    })
    await remove_token({ file_system, server_url })
  }

  return { server_url, send_request, delete_device, close_connection: () => abort_controller.abort() }
}
