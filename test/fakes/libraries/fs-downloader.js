// The download methods of @dr.pogodin/react-native-fs, after Downloader.mm and Downloader.kt.

import { get } from 'node:http'

import { DeviceEventEmitter } from 'react-native'

import { create_native_error, IS_IOS, write_bytes } from './phone-storage.js'

/** The transfers that native code is still running, by job id. */
export const active_requests = new Map()

const download_file = ({ jobId, fromUrl, toFile, hasProgressCallback, hasResumableCallback }) => new Promise((resolve, reject) => {
  if (new URL(fromUrl).hostname !== '127.0.0.1') throw new Error(`fromUrl ${fromUrl} is not a loopback address`)
  let body = Buffer.alloc(0)

  // A stopped job and a resumable failure leave the promise pending.
  const fail_request = (error) => {
    if (!active_requests.delete(jobId)) return
    if (!IS_IOS || body.length === 0) reject(create_native_error(IS_IOS ? 'NSURLErrorDomain:-1004' : 'RNFS', error.message))
    else if (hasResumableCallback) DeviceEventEmitter.emit('onDownloadResumable', { jobId })
  }

  const read_response = async (response) => {
    for await (const chunk of response) {
      body = Buffer.concat([body, chunk])
      if (hasProgressCallback && response.statusCode === 200) {
        DeviceEventEmitter.emit('onDownloadProgress', { jobId, contentLength: -1, bytesWritten: body.length })
      }
    }
    // An HTTP error resolves, and writes no file.
    if (response.statusCode === 200) write_bytes(toFile, body)
    active_requests.delete(jobId)
    resolve({ jobId, statusCode: response.statusCode, bytesWritten: response.statusCode === 200 ? body.length : 0 })
  }

  active_requests.set(
    jobId, get(fromUrl, { agent: false }, (response) => read_response(response).catch(fail_request)).on('error', fail_request)
  )
})

export const download_methods = {
  downloadFile: download_file,
  stopDownload: (job_id) => {
    active_requests.get(job_id)?.destroy()
    active_requests.delete(job_id)
  },
  onDownloadProgress: (listener) => DeviceEventEmitter.addListener('onDownloadProgress', listener),
  onDownloadResumable: (listener) => DeviceEventEmitter.addListener('onDownloadResumable', listener)
}
