// What Player and the mini-player ask or tell the listener about the loaded book.

import BookCheckIcon from 'lucide-react-native/icons/book-check'
import MoonIcon from 'lucide-react-native/icons/moon'
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import { useMemo } from 'react'
import { useNavigate } from 'react-router-native'

import { format_position } from '#app/common/format.js'
import { usePlayback, usePlaybackCommands, useSleepStatus } from '#app/hooks/use-playback.js'
import { useRecord, useRecords } from '#app/hooks/use-storage.js'
import { find_next_in_series } from '#app/playback/next-in-series.js'
import { get_book_path, ROUTES } from '#app/routes.js'

import { Prompt } from './prompt.jsx'

/** Returns the pending `offer` for `reason`, if any, and the functions that answer it. */
const useOffer = ({ book, reason }) => {
  const { answer_offer } = usePlaybackCommands()
  return {
    offer: useRecord('position_offers', book.id).find((offer) => offer.reason === reason),
    accept_offer: () => answer_offer({ book_id: book.id, reason, is_accepted: true }),
    decline_offer: () => answer_offer({ book_id: book.id, reason, is_accepted: false })
  }
}

export const ErrorPrompt = ({ style }) => {
  const message = usePlayback((state) => state.error_message)
  const { dismiss_notice } = usePlaybackCommands()
  return message !== null && <Prompt role='alert' icon={TriangleAlertIcon} message={message} on_dismiss={dismiss_notice} style={style} />
}

export const SyncPrompt = ({ book, style }) => {
  const { offer, accept_offer, decline_offer } = useOffer({ book, reason: 'sync' })
  if (offer === undefined) return null
  const position_text = format_position(offer.positionMs)
  const actions = [{ label: `Jump to ${position_text}`, on_press: accept_offer }, { label: 'Stay here', on_press: decline_offer }]
  return <Prompt icon={RefreshCwIcon} message={`Another device is at ${position_text}.`} actions={actions} style={style} />
}

export const SleepPrompt = ({ book }) => {
  const status = useSleepStatus()
  const { extend_sleep_timer, cancel_sleep_timer } = usePlaybackCommands()
  const { offer, accept_offer, decline_offer } = useOffer({ book, reason: 'sleepTimer' })
  if (status !== null) {
    const action = { label: '+5 min', on_press: extend_sleep_timer }
    return (
      <Prompt
        role='timer'
        icon={MoonIcon}
        message={status}
        inline_action={action}
        dismiss_label='Turn off the timer'
        on_dismiss={cancel_sleep_timer}
      />
    )
  }
  if (offer === undefined) return null
  const actions = [{ label: 'Back to where the timer started', on_press: accept_offer }]
  return (
    <Prompt
      icon={MoonIcon}
      message={`Sleep timer ran from ${format_position(offer.positionMs)}.`}
      actions={actions}
      on_dismiss={decline_offer}
    />
  )
}

export const FinishPrompt = ({ book, ...props }) => {
  const navigate = useNavigate()
  const { play_book } = usePlaybackCommands()
  const books = useRecords('books')
  const next_book = useMemo(() => find_next_in_series({ books, book }), [books, book])

  const open_rating = () => {
    props.on_dismiss?.()
    navigate(get_book_path(ROUTES.rate_book, book.id))
  }
  const next_action = next_book?.hasAudio
    ? { label: 'Play next book', on_press: () => play_book({ book_id: next_book.id }) }
    : { label: 'Open next book', on_press: () => navigate(get_book_path(ROUTES.book_detail, next_book.id)) }

  return (
    <Prompt
      {...props}
      icon={BookCheckIcon}
      message={next_book ? `The end. Next in the series: ${next_book.title}` : 'The end. How was it?'}
      actions={[{ label: 'Rate and review', on_press: open_rating }, ...next_book ? [next_action] : []]}
    />
  )
}
