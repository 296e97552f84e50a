// Suggestions by mood. A response is only written to the cache of its own mood and page, and the
// screen shows the cache of the selected mood, so a late response never appears under another.

import { create_api_error } from '#app/api/create-api-client.js'
import { get_timestamp } from '#app/common/clock.js'
import { UserError } from '#app/common/user-error.js'
import { discover_response_schema, web_url_schema } from '#shared/catalog-api.js'

const FIRST_PAGE = 1

export const get_cache_id = ({ mood, page }) => `${mood}-${page}`

/** `view` is the `discover_view` record. */
export const get_current_page = ({ view, mood }) => view.pages[mood] ?? FIRST_PAGE

export const select_mood = ({ storage, mood }) => storage.discover_view.patch({ mood })

const select_page = ({ storage, mood, page }) =>
  storage.discover_view.update((view) => ({ ...view, pages: { ...view.pages, [mood]: page } }))

/** Caches `page`, or the first page when `page` is past the last, and resolves with the number of the cached page. */
const fetch_page = async (params) => {
  const { api_client, storage, clock, mood, page } = params
  const { data: { items } } = await api_client.send_request({ path: '/discover', query: { mood, page }, schema: discover_response_schema })
  if (items.length === 0 && page !== FIRST_PAGE) {
    await fetch_page({ ...params, page: FIRST_PAGE })
    storage.suggestion_cache.remove(get_cache_id({ mood, page }))
    return FIRST_PAGE
  }
  storage.suggestion_cache.set(get_cache_id({ mood, page }), { mood, page, fetchedAt: get_timestamp(clock), items })
  return page
}

/**
 * Fetches the current page of `mood` again, or with `is_next_page` moves to the following one.
 * Offline it rejects, after moving among the cached pages.
 */
export const load_suggestions = async ({ api_client, storage, clock, mood, is_next_page = false }) => {
  const current_page = get_current_page({ view: storage.discover_view.get(), mood })
  const requested_page = is_next_page ? current_page + 1 : current_page
  try {
    const page = await fetch_page({ api_client, storage, clock, mood, page: requested_page })
    if (page !== current_page) select_page({ storage, mood, page })
  } catch (error) {
    if (is_next_page && error.code === 'offline') {
      const page = [requested_page, FIRST_PAGE].find((page) => storage.suggestion_cache.get(get_cache_id({ mood, page })) !== null)
      if (page !== undefined) select_page({ storage, mood, page })
    }
    throw error
  }
}

/** Opens `url` in the browser. */
export const open_link = async ({ network_monitor, url_handler, url }) => {
  if (!await network_monitor.is_online()) throw create_api_error('offline')
  try {
    await url_handler.open_url({ url: web_url_schema.parse(url) })
  } catch (cause) {
    throw new UserError({ code: 'link_failed', message: 'This link could not be opened.', cause })
  }
}
