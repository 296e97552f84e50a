// `FileSystem.download_file` on react-native-fs. It settles by itself, because the library's
// promise stays pending after an abort of a stalled response and after a resumable failure.

import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs'

import { ServiceError } from '#app/services.js'

import { resolve_path } from './absolute-paths.js'

const CONNECTION_TIMEOUT_MS = 10_000
const SIZE_CHECK_INTERVAL_MS = 100

export const download_file = ({ url, path, max_bytes, signal }) => new Promise((resolve, reject) => {
  const fail_download = (code, cause) => {
    stopDownload(jobId)
    reject(new ServiceError({ code, message: `Download of ${url} failed with code ${code}`, cause }))
  }
  const check_size = ({ bytesWritten }) => { if (bytesWritten > max_bytes) fail_download('too_large') }

  const { jobId, promise } = downloadFile({
    fromUrl: url,
    toFile: resolve_path(path),
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    progressInterval: SIZE_CHECK_INTERVAL_MS,
    progress: check_size,
    resumable: () => fail_download('download_failed')
  })

  promise.then((result) => {
    if (result.statusCode !== 200) fail_download('download_failed', new Error(`Response status is ${result.statusCode}`))
    else if (result.bytesWritten > max_bytes) fail_download('too_large')
    else resolve()
  }, (cause) => fail_download('download_failed', cause))

  if (signal.aborted) fail_download('aborted')
  else signal.addEventListener('abort', () => fail_download('aborted'))
})
