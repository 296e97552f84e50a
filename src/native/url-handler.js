// `UrlHandler` on Linking.

import { Linking } from 'react-native'

import { collect_launch_sources, describe_source, INCOMING_URI_PREFIX } from './sources'

// A tap on the playback notification also arrives as a URL.
const is_incoming_file = (url) => Boolean(url?.startsWith(INCOMING_URI_PREFIX))

export const create_url_handler = () => {
  const listeners = new Set()
  const pending_sources = []

  // Files wait for a subscriber, because they can arrive before the app has started.
  const deliver_sources = (sources) => {
    pending_sources.push(...sources)
    if (listeners.size === 0 || pending_sources.length === 0) return
    const delivered_sources = pending_sources.splice(0)
    for (const listener of listeners) listener(delivered_sources)
  }

  Linking.getInitialURL().then((url) => collect_launch_sources(is_incoming_file(url) ? url : null)).then(deliver_sources)
  Linking.addEventListener('url', async ({ url }) => {
    if (is_incoming_file(url)) deliver_sources([await describe_source(url)])
  })

  return {
    open_url: async ({ url }) => { await Linking.openURL(url) },
    subscribe_incoming_files: (listener) => {
      listeners.add(listener)
      deliver_sources([])
      return () => { listeners.delete(listener) }
    }
  }
}
