// The dev panel's section that opens the sample books with the app, as another app would.

import { useState } from 'react'

import alice_url from '#dev/samples/books/alice.zip?url'
import baskervilles_url from '#dev/samples/books/baskervilles.m4b?url'
import walden_url from '#dev/samples/books/walden.mp3?url'

const SAMPLE_URLS = {
  'The Hound of the Baskervilles.m4b': baskervilles_url,
  'Alice’s Adventures in Wonderland.zip': alice_url,
  'Walden.mp3': walden_url
}

const fetch_file = async ([name, url]) => {
  const response = await fetch(url)
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`)
  return new File([await response.blob()], name)
}

export const SamplesSection = ({ get_device, has_second_device }) => {
  const [is_loading, set_is_loading] = useState(false)
  const [error_message, set_error_message] = useState(null)

  const load_samples = async (device_index) => {
    set_is_loading(true)
    set_error_message(null)
    try {
      const files = await Promise.all(Object.entries(SAMPLE_URLS).map(fetch_file))
      // The panel appears before the app has started.
      while (!get_device(device_index)) await new Promise(requestAnimationFrame)
      get_device(device_index).controls.open_files(files)
    } catch (error) {
      set_error_message(error.message)
    } finally {
      set_is_loading(false)
    }
  }

  return (
    <fieldset disabled={is_loading}>
      <legend>Samples</legend>
      <button onClick={() => load_samples(0)}>Load sample books</button>
      {has_second_device && <button onClick={() => load_samples(1)}>Load on the second device</button>}
      <p role='status'>{error_message ?? 'Three short spoken books. Or drop your own files on the app.'}</p>
    </fieldset>
  )
}
