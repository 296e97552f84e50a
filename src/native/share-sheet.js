// `ShareSheet` on react-native-share.

import { CachesDirectoryPath, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs'
import { toBase64 } from '@exodus/bytes/base64.js'
import Share from 'react-native-share'

import { encode_file_url } from './absolute-paths.js'

// Android's file provider covers only the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`

export const create_share_sheet = () => {
  // A recipient can read a file after the sheet has closed, so exports are removed at the next launch.
  // `unlink` rejects when there are none.
  const cleanup_promise = unlink(EXPORT_DIRECTORY).catch(() => {})

  return {
    share_file: async ({ file_name, mime_type, text }) => {
      const absolute_path = `${EXPORT_DIRECTORY}/${file_name.replaceAll('/', '_')}`
      await cleanup_promise
      await mkdir(EXPORT_DIRECTORY)
      await writeFile(absolute_path, toBase64(new TextEncoder().encode(text)), 'base64')
      await Share.open({ url: encode_file_url(absolute_path), type: mime_type, failOnCancel: false })
    },
    share_text: async ({ text }) => { await Share.open({ message: text, failOnCancel: false }) }
  }
}
