// The native module of react-native-share, after RNShare.mm and ShareIntent.java.

import { readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { fileURLToPath } from 'node:url'

import { NativeModules } from 'react-native'

import { CACHES_DIRECTORY, IS_IOS } from './phone-storage.js'

/** `options` are those of the latest sheet, which the user closes without sharing when `is_dismissed`. */
export const share_dialog = {}

const get_shared_path = ({ url, urls = url ? [url] : [] }) => urls.length > 0 ? fileURLToPath(urls[0]) : null

/** Reads the shared item as a recipient does: after the sheet has closed. */
export const read_shared_item = () => {
  const path = get_shared_path(share_dialog.options)
  return path === null ? { text: share_dialog.options.message } : { file_name: basename(path), text: readFileSync(path, 'utf8') }
}

NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async (url) => url.startsWith('data:'),
  open: async (options) => {
    const path = get_shared_path(options)
    if (!IS_IOS && path !== null && !path.startsWith(CACHES_DIRECTORY)) throw new Error(`The file provider does not cover ${path}`)
    share_dialog.options = options
    return { success: !share_dialog.is_dismissed, message: '' }
  }
}

beforeEach(() => { Object.assign(share_dialog, { options: null, is_dismissed: false }) })
