// Positions that the listener can return to: each book's position history and pending position offers.

import { get_timestamp } from '#app/common/clock.js'

const MAX_HISTORY_ENTRY_COUNT = 50

export const record_position_history = ({ storage, clock, book_id, position_ms, reason }) => {
  const entries = storage.position_history.get(book_id).filter((entry) => entry.positionMs !== position_ms || entry.reason !== reason)
  const entry = { positionMs: position_ms, reason, createdAt: get_timestamp(clock) }
  storage.position_history.set(book_id, [entry, ...entries].slice(0, MAX_HISTORY_ENTRY_COUNT))
}

export const find_offer = ({ storage, book_id, reason }) => storage.position_offers.get(book_id).find((offer) => offer.reason === reason)

const list_other_offers = ({ storage, book_id, reason }) => storage.position_offers.get(book_id).filter((offer) => offer.reason !== reason)

export const store_offer = ({ storage, clock, book_id, position_ms, reason }) => {
  const offer = { positionMs: position_ms, reason, createdAt: get_timestamp(clock) }
  storage.position_offers.set(book_id, [offer, ...list_other_offers({ storage, book_id, reason })])
}

export const remove_offer = ({ storage, book_id, reason }) => {
  if (find_offer({ storage, book_id, reason })) storage.position_offers.set(book_id, list_other_offers({ storage, book_id, reason }))
}
