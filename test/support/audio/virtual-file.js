// Runs the metadata reader on a file of any size that exists only as a description.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'

import { sum_by } from '#app/common/collections.js'
import { create_metadata_reader } from '#app/metadata/metadata-reader.js'

export const load_audio_fixture = (name) => readFileSync(new URL(`../../fixtures/metadata/${name}`, import.meta.url))

/** A part of a virtual file that holds `pattern` `count` times. */
export const repeat_bytes = (pattern, count) => ({ pattern, length: pattern.length * count })

export const repeat_zeros = (count) => repeat_bytes(Buffer.of(0), count)

const read_parts = ({ parts, offset, length }) => {
  const bytes = Buffer.alloc(length)
  let part_start = 0
  for (const part of parts) {
    const [start, end] = [Math.max(offset, part_start), Math.min(offset + length, part_start + part.length)]
    if (start < end) {
      const pattern = part.pattern ?? part
      const copied_length = pattern.copy(bytes.subarray(start - offset, end - offset), 0, (start - part_start) % pattern.length)
      bytes.fill(pattern, start - offset + copied_length, end - offset)
    }
    part_start += part.length
  }
  return new Uint8Array(bytes.buffer, bytes.byteOffset, length)
}

/** Returns `read_metadata` for the file made of `parts`, and its `usage`. A read that breaks the `FileSystem` contract fails the test. */
export const open_virtual_file = (...nested_parts) => {
  const parts = nested_parts.flat()
  const size_bytes = sum_by(parts, (part) => part.length)
  const usage = { read_count: 0, read_bytes: 0 }
  const read_range = async ({ offset, length }) => {
    const is_valid = Number.isInteger(offset) && Number.isInteger(length) && offset >= 0 && length > 0 && offset + length <= size_bytes
    assert.ok(is_valid, `offset ${offset} and length ${length} are invalid for size_bytes ${size_bytes}`)
    usage.read_count += 1
    usage.read_bytes += length
    return read_parts({ parts, offset, length })
  }
  const metadata_reader = create_metadata_reader({ file_system: { read_range } })
  return { usage, read_metadata: () => metadata_reader.read_metadata({ path: 'audio', size_bytes }) }
}

/** Resolves with the metadata of the file made of `parts`, the reads that it took, and then the `cover` bytes or null. */
export const read_virtual_file = async (...parts) => {
  const { read_metadata, usage } = open_virtual_file(...parts)
  const metadata = { ...await read_metadata(), ...usage }
  const cover = await metadata.read_cover?.()
  return { ...metadata, cover: cover ? Buffer.from(cover) : null }
}

export const assert_import_error = (promise, code) => assert.rejects(promise, { name: 'ImportError', code })

export const assert_within = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`)

export const create_chapters = (chapter_count, spacing_ms = 1000) =>
  Array.from({ length: chapter_count }, (_value, index) => ({ title: `Chapter ${index + 1}`, start_ms: index * spacing_ms }))
