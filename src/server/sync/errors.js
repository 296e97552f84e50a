// The failures that the sync routes and every sync store share.

import { HttpError } from '#server/http-error.js'
import { MAX_KEYS_PER_GROUP, MAX_KEYS_PER_REQUEST } from '#shared/sync-api.js'

export const create_unauthorized_error = () =>
  new HttpError({ status_code: 401, code: 'unauthorized', message: 'The bearer token is missing or unknown' })

export const create_unknown_code_error = () =>
  new HttpError({ status_code: 404, code: 'unknown_pairing_code', message: 'The pairing code is wrong, used or expired' })

export const create_too_many_keys_error = () =>
  new HttpError({ status_code: 413, code: 'too_many_keys', message: `A request holds at most ${MAX_KEYS_PER_REQUEST} keys` })

export const create_group_full_error = () =>
  new HttpError({ status_code: 413, code: 'group_full', message: `A group holds at most ${MAX_KEYS_PER_GROUP} keys` })
