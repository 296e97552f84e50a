// Device tokens, one file per server, in a directory that is excluded from backups.

import { CREDENTIALS_DIRECTORY } from '#app/storage/paths.js'
import { TOKEN_PATTERN } from '#shared/sync-api.js'

import { hash_text } from './sync-key.js'

const get_token_path = (server_url) => `${CREDENTIALS_DIRECTORY}/${hash_text(server_url)}.token`

/** Resolves with null when `server_url` has issued no token, or when a kill cut its file short. */
export const read_token = async ({ file_system, server_url }) => {
  try {
    const token = await file_system.read_text({ path: get_token_path(server_url) })
    return TOKEN_PATTERN.test(token) ? token : null
  } catch (error) {
    if (error.code === 'not_found') return null
    throw error
  }
}

export const write_token = ({ file_system, server_url, token }) =>
  file_system.write_file({ path: get_token_path(server_url), content: token })

export const remove_token = ({ file_system, server_url }) => file_system.remove_path({ path: get_token_path(server_url) })
