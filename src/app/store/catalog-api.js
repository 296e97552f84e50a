// RTK Query endpoints for Discover and Cover Search. Each runs a domain function on the app context.

import { createApi } from '@reduxjs/toolkit/query/react'

import { get_user_message } from '#app/common/user-error.js'
import { search_covers } from '#app/discover/covers.js'
import { load_suggestions } from '#app/discover/suggestions.js'

/** An endpoint's `error` is `{ code, message }`, with a message for the listener. */
const run_request = async ({ command, params }, { extra: context }) => {
  try {
    return { data: await command({ ...context, ...params }) ?? null }
  } catch (error) {
    return { error: { code: error.code, message: get_user_message(error) } }
  }
}

export const catalog_api = createApi({
  reducerPath: 'catalog_api',
  baseQuery: run_request,
  endpoints: (build) => ({
    // Holds only the request's status: the items are in the `suggestion_cache` table, which survives a restart.
    suggestions: build.query({ query: (params) => ({ command: load_suggestions, params }) }),
    covers: build.query({ query: (params) => ({ command: search_covers, params }) })
  })
})
