// Streams a local file, plain or gzipped, as text.

import { createReadStream } from 'node:fs'
import { pipeline } from 'node:stream'
import { createGunzip } from 'node:zlib'

const CHUNK_BYTES = 64 * 1024

/** Far above any real record; bounds memory on a file without line breaks. */
export const MAX_LINE_LENGTH = 16 * 1024 * 1024

/** Reads `chunks` up to the first that satisfies `is_match`. The returned `chunks` start at the beginning, so a pipe is read only once. */
const peek_chunk = async ({ chunks, is_match = () => true }) => {
  const iterator = chunks[Symbol.asyncIterator]()
  const peeked_chunks = []
  for (let result = await iterator.next(); !result.done; result = await iterator.next()) {
    peeked_chunks.push(result.value)
    if (is_match(result.value)) break
  }
  async function * replay_chunks () {
    yield * peeked_chunks
    yield * iterator
  }
  return { chunk: peeked_chunks.at(-1), chunks: replay_chunks() }
}

async function * decode_text (byte_chunks) {
  const decoder = new TextDecoder()
  for await (const bytes of byte_chunks) yield decoder.decode(bytes, { stream: true })
}

/** Resolves with the file's `text_chunks`, and whether it `is_json`. `on_read` receives each count of bytes read from disk. */
export const open_input = async ({ path, on_read }) => {
  async function * read_bytes () {
    for await (const bytes of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
      on_read(bytes.length)
      yield bytes
    }
  }
  const { chunk: first_bytes, chunks: file_chunks } = await peek_chunk({ chunks: read_bytes() })
  const is_gzip = first_bytes?.[0] === 0x1f && first_bytes[1] === 0x8b
  // A failure of the pipeline also destroys its last stream, which rejects the iteration.
  const byte_chunks = is_gzip ? pipeline(file_chunks, createGunzip({ chunkSize: CHUNK_BYTES }), () => {}) : file_chunks
  const { chunk: first_text = '', chunks } = await peek_chunk({ chunks: decode_text(byte_chunks), is_match: (text) => /\S/.test(text) })
  return { is_json: /^\s*[{[]/.test(first_text), text_chunks: chunks }
}

/** Yields arrays of lines, one per chunk, because a promise for each line would dominate the load time. */
export async function * split_line_batches (text_chunks) {
  let partial_line = ''
  for await (const text of text_chunks) {
    const lines = text.split('\n')
    lines[0] = partial_line + lines[0]
    partial_line = lines.pop()
    if (partial_line.length > MAX_LINE_LENGTH) throw new Error(`a line exceeds ${MAX_LINE_LENGTH} characters`)
    yield lines
  }
  yield [partial_line]
}
