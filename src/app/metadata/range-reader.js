// Random access to a file. Each read on a phone crosses the native bridge, so small reads are widened and cached.
//
// A reader is `{ size_bytes, read_bytes({ start, end }) }`. Ranges exclude `end` and are clamped to the file.

const READ_AHEAD_BYTES = 32 * 1024
// A widened read also covers the bytes just before it, where the previous table ends.
const READ_BEHIND_BYTES = 4 * 1024
const MAX_CACHED_BLOCK_COUNT = 16

export const create_range_reader = ({ file_system, path, size_bytes }) => {
  let blocks = []

  const load_block = async ({ start, end, should_read_ahead }) => {
    const offset = should_read_ahead ? Math.max(0, Math.min(start - READ_BEHIND_BYTES, size_bytes - READ_AHEAD_BYTES)) : start
    const block_end = should_read_ahead ? Math.min(size_bytes, Math.max(end, start + READ_AHEAD_BYTES)) : end
    const block = { offset, bytes: await file_system.read_range({ path, offset, length: block_end - offset }) }
    if (should_read_ahead) blocks = [block, ...blocks].slice(0, MAX_CACHED_BLOCK_COUNT)
    return block
  }

  const read_bytes = async ({ start, end: requested_end, should_read_ahead = true }) => {
    const end = Math.min(requested_end, size_bytes)
    if (start < 0 || start >= end) return new Uint8Array(0)
    const block = blocks.find(({ offset, bytes }) => offset <= start && end <= offset + bytes.length) ??
      await load_block({ start, end, should_read_ahead })
    return block.bytes.subarray(start - block.offset, end - block.offset)
  }

  return { size_bytes, read_bytes }
}

export const create_memory_reader = (bytes) => ({
  size_bytes: bytes.length,
  read_bytes: async ({ start, end }) => bytes.subarray(start, end)
})
