// Queries on a track's sample table. An audio track's table has millions of entries, so only its ends are read.

import { read_uint } from '#app/metadata/bytes.js'
import { check_chapter_count } from '#app/metadata/import-error.js'

import { list_entry_offsets, read_payload, TABLE_HEADER_BYTES, VERSION_BYTES } from './boxes.js'

// An stts entry is a sample count and a sample duration.
const TIME_ENTRY_BYTES = 8
// An stsc entry is a first chunk number, a sample count and a description index.
const CHUNK_RUN_BYTES = 12
const STSZ_OFFSETS = { constant_size: 4, sample_count: 8, sizes: 12 }
// Muxers write chunks of a few thousand samples at most.
const MAX_CHUNK_SAMPLE_COUNT = 65_536

const read_field = async ({ reader, box, offset, length = 4 }) =>
  read_uint(await read_payload({ reader, box: box && { start: box.start + offset, end: box.end }, max_bytes: length }), 0, length)

const read_last_entry_field = async ({ reader, box, entry_bytes, offset, length }) => {
  const entry_count = await read_field({ reader, box, offset: VERSION_BYTES })
  return read_field({ reader, box, offset: TABLE_HEADER_BYTES + (entry_count - 1) * entry_bytes + offset, length })
}

const get_chunk_offset_table = ({ stco, co64 }) => co64 ? { box: co64, entry_bytes: 8 } : { box: stco, entry_bytes: 4 }

const read_sample_count = ({ reader, table }) =>
  read_field({ reader, box: table.stsz ?? table.stz2, offset: STSZ_OFFSETS.sample_count })

const read_sample_sizes = async ({ reader, table: { stsz }, first_index, sample_count }) => {
  const constant_size = await read_field({ reader, box: stsz, offset: STSZ_OFFSETS.constant_size })
  const box = { start: stsz.start + STSZ_OFFSETS.sizes + first_index * 4, end: stsz.end }
  const bytes = await read_payload({ reader, box, max_bytes: sample_count * 4 })
  return Array.from({ length: sample_count }, (_value, index) => constant_size || read_uint(bytes, index * 4))
}

/** Returns the runs of samples that have the same duration, in the track's time scale. */
export const read_time_runs = async ({ reader, table }) => {
  const payload = await read_payload({ reader, box: table.stts })
  return list_entry_offsets({ payload, entry_bytes: TIME_ENTRY_BYTES })
    .map((offset) => ({ sample_count: read_uint(payload, offset), sample_duration: read_uint(payload, offset + 4) }))
}

/** Returns the file offset at which the track's last chunk ends, or 0 without samples. */
export const read_data_end = async ({ reader, table }) => {
  const total_sample_count = await read_sample_count({ reader, table })
  if (total_sample_count === 0) return 0
  const { box, entry_bytes } = get_chunk_offset_table(table)
  const chunk_offset = await read_last_entry_field({ reader, box, entry_bytes, offset: 0, length: entry_bytes })
  if (!table.stsz) return chunk_offset
  const chunk_sample_count = await read_last_entry_field({ reader, box: table.stsc, entry_bytes: CHUNK_RUN_BYTES, offset: 4 })
  const sample_count = Math.min(chunk_sample_count, total_sample_count, MAX_CHUNK_SAMPLE_COUNT)
  const sizes = await read_sample_sizes({ reader, table, first_index: total_sample_count - sample_count, sample_count })
  return sizes.reduce((offset, size) => offset + size, chunk_offset)
}

const read_start_times = async ({ reader, table, sample_count }) => {
  const start_times = [0]
  for (const run of await read_time_runs({ reader, table })) {
    for (let index = 0; index < run.sample_count && start_times.length < sample_count; index += 1) {
      start_times.push(start_times.at(-1) + run.sample_duration)
    }
  }
  return start_times.slice(0, sample_count)
}

const read_chunks = async ({ reader, table }) => {
  const { box, entry_bytes } = get_chunk_offset_table(table)
  const offsets_payload = await read_payload({ reader, box })
  const runs_payload = await read_payload({ reader, box: table.stsc })
  const sample_counts_by_first_chunk = new Map(list_entry_offsets({ payload: runs_payload, entry_bytes: CHUNK_RUN_BYTES })
    .map((offset) => [read_uint(runs_payload, offset), read_uint(runs_payload, offset + 4)]))
  let sample_count = 0
  return list_entry_offsets({ payload: offsets_payload, entry_bytes }).map((entry_offset, index) => {
    sample_count = sample_counts_by_first_chunk.get(index + 1) ?? sample_count
    return { offset: read_uint(offsets_payload, entry_offset, entry_bytes), sample_count }
  })
}

/** Returns the byte range and `start_time` of every sample of a chapter track. */
export const list_chapter_samples = async ({ reader, table }) => {
  const sample_count = await read_sample_count({ reader, table })
  check_chapter_count(sample_count)
  const sizes = await read_sample_sizes({ reader, table, first_index: 0, sample_count })
  const start_times = await read_start_times({ reader, table, sample_count })
  const samples = []
  for (const chunk of await read_chunks({ reader, table })) {
    for (let index = 0; index < chunk.sample_count && samples.length < start_times.length; index += 1) {
      const start = index === 0 ? chunk.offset : samples.at(-1).end
      samples.push({ start, end: start + sizes[samples.length], start_time: start_times[samples.length] })
    }
  }
  return samples
}
