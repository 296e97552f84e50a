// The network half of `FileSystem.download_file`, for the browser and Node stand-ins.

import { ServiceError } from '#app/services.js'

/** Passes the body of `url` to `write_stream`, and rejects once it exceeds `max_bytes`. */
export const download_stream = async ({ url, max_bytes, signal, write_stream }) => {
  let received_bytes = 0
  const size_limiter = new TransformStream({
    transform: (chunk, controller) => {
      received_bytes += chunk.length
      if (received_bytes > max_bytes) throw new Error(`Response exceeds max_bytes ${max_bytes}`)
      controller.enqueue(chunk)
    }
  })
  try {
    const response = await fetch(url, { signal })
    if (!response.ok) throw new Error(`Response status is ${response.status}`)
    await write_stream(response.body.pipeThrough(size_limiter))
  } catch (cause) {
    const code = signal.aborted ? 'aborted' : received_bytes > max_bytes ? 'too_large' : 'download_failed'
    throw new ServiceError({ code, message: `Download of ${url} failed`, cause })
  }
}
