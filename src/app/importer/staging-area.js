// The temporary directory of one import. Files are staged one batch at a time, under generated names.

import create_limiter from 'p-limit'
import { v4 as create_uuid } from 'uuid'

import { sum_by } from '#app/common/collections.js'
import { ImportError } from '#app/metadata/import-error.js'
import { ServiceError } from '#app/services.js'
import { TEMPORARY_DIRECTORY } from '#app/storage/paths.js'

import { split_entry_name } from './file-names.js'
import { create_space_error, has_space } from './limits.js'

// Copying a small file is mostly latency, so a few are copied concurrently.
const MAX_CONCURRENT_COPY_COUNT = 8
const MAX_CONCURRENT_COPY_BYTES = 4_000_000

/** `signal.throwIfAborted`, which React Native lacks. */
export const check_signal = (signal) => {
  if (signal.aborted) throw new ServiceError({ code: 'aborted', message: 'signal is aborted' })
}

const is_small_source = ({ archive, path, size_bytes }) =>
  archive === undefined && path === undefined && (size_bytes ?? Infinity) <= MAX_CONCURRENT_COPY_BYTES

const can_join_batch = ({ file, batch }) => file.archive === undefined
  ? is_small_source(file) && is_small_source(batch[0]) && batch.length < MAX_CONCURRENT_COPY_COUNT
  : file.archive === batch[0].archive

/** Splits `files` into batches: a run of entries of one archive, a run of small sources, or any other file alone. */
const list_batches = (files) => {
  const batches = []
  for (const file of files) {
    if (batches.length > 0 && can_join_batch({ file, batch: batches.at(-1) })) batches.at(-1).push(file)
    else batches.push([file])
  }
  return batches
}

/** Converts the `fraction` of an extraction into the entry that it has reached, and the fraction of that entry. */
const locate_progress = ({ files, fraction }) => {
  let remaining_bytes = fraction * sum_by(files, ({ size_bytes }) => size_bytes)
  for (const file of files) {
    if (remaining_bytes < file.size_bytes) return { file, fraction: remaining_bytes / file.size_bytes }
    remaining_bytes -= file.size_bytes
  }
  return { file: files.at(-1), fraction: 1 }
}

/** `on_source_progress` receives `{ file, fraction }` during `stage_source`. */
export const create_staging_area = ({ file_system, archive_extractor, signal, on_source_progress }) => {
  const root_path = `${TEMPORARY_DIRECTORY}/import-${create_uuid()}`
  const run_exclusively = create_limiter(1)
  let root_promise = null
  let path_count = 0

  const allocate_path = async () => {
    await (root_promise ??= file_system.create_directory({ path: root_path }).catch((error) => {
      root_promise = null
      throw error
    }))
    path_count += 1
    return `${root_path}/${path_count}`
  }

  /** Frees space early. A failure is harmless, because `clear_files` removes the path too. */
  const discard_path = (path) => file_system.remove_path({ path }).catch(() => {})

  const copy_file = async ({ files: [file], path, on_progress }) => {
    const report_bytes = (copied_bytes) =>
      on_progress({ file, fraction: file.size_bytes ? Math.min(1, copied_bytes / file.size_bytes) : 0 })
    await file_system.copy_source({ uri: file.uri, path, signal, on_progress: report_bytes })
    return [{ ...file, path, size_bytes: await file_system.get_file_size({ path }) }]
  }

  // An extractor may keep a backslash in a name, and lists a symbolic link without writing it.
  const locate_entry = async ({ file, output_directory }) => {
    const segment_lists = [split_entry_name(file.entry_name), split_entry_name(file.entry_name, '/')]
    for (const path of new Set(segment_lists.map((segments) => [output_directory, ...segments].join('/')))) {
      const size_bytes = await file_system.get_file_size({ path }).catch((error) => { if (error.code !== 'not_found') throw error })
      if (size_bytes === file.size_bytes) return { ...file, path }
    }
    return { ...file, error: new ImportError({ code: 'corrupt_file' }) }
  }

  const extract_files = async ({ files, path: output_directory, on_progress }) => {
    await file_system.create_directory({ path: output_directory })
    await archive_extractor.extract_entries({
      ...files[0].archive.location,
      entry_names: files.map(({ entry_name }) => entry_name),
      output_directory,
      signal,
      on_progress: (fraction) => on_progress(locate_progress({ files, fraction }))
    })
    return Promise.all(files.map((file) => locate_entry({ file, output_directory })))
  }

  // Files of unknown size need at least the space that proved too small.
  const create_full_disk_error = async (files) => {
    const free_bytes = await file_system.get_free_bytes().catch(() => 0)
    return create_space_error({ size_bytes: Math.max(free_bytes, sum_by(files, ({ size_bytes }) => size_bytes ?? 0)), free_bytes })
  }

  const run_transfer = async ({ files, on_progress }) => {
    let path = null
    try {
      check_signal(signal)
      on_progress({ file: files[0], fraction: 0 })
      path = await allocate_path()
      return await (files[0].archive === undefined ? copy_file : extract_files)({ files, path, on_progress })
    } catch (cause) {
      if (path !== null) await discard_path(path)
      if (cause.code === 'corrupt_archive' && files.length > 1) {
        // The extractor does not name the damaged entry, so bisection finds it.
        const middle_index = files.length >> 1
        const first_half = await run_transfer({ files: files.slice(0, middle_index), on_progress })
        return first_half.concat(await run_transfer({ files: files.slice(middle_index), on_progress }))
      }
      const error = cause.code === 'no_space' ? await create_full_disk_error(files) : cause
      return files.map((file) => ({ ...file, error }))
    }
  }

  // Of concurrent copies, only the first reports progress, which therefore never moves backward.
  const stage_batch = async ({ files, on_progress }) => {
    if (files[0].path !== undefined) return files
    if (files[0].archive !== undefined) return run_transfer({ files, on_progress })
    const start_copy = (file, index) => run_transfer({ files: [file], on_progress: index === 0 ? on_progress : () => {} })
    return (await Promise.all(files.map(start_copy))).flat()
  }

  /** Resolves with `files`, each with its staged `path` and real `size_bytes`, or with an `error`. It never rejects. */
  const stage_files = async ({ files, on_progress = () => {} }) => {
    const results = []
    for (const batch of list_batches(files)) results.push(await run_exclusively(stage_batch, { files: batch, on_progress }))
    return results.flat()
  }

  return {
    allocate_path,
    discard_path,
    stage_files,
    /** Stages one file ahead of its selection's space check, and rejects with its error. */
    stage_source: async (source) => {
      if (source.path !== undefined) return source
      const space = { size_bytes: source.size_bytes ?? 0, free_bytes: await file_system.get_free_bytes() }
      if (!has_space(space)) throw create_space_error(space)
      const [file] = await stage_files({ files: [source], on_progress: on_source_progress })
      if (file.error !== undefined) throw file.error
      return file
    },
    clear_files: async () => {
      root_promise = null
      // A second attempt covers a transient failure; after that, the next launch empties the temporary directory.
      await file_system.remove_path({ path: root_path }).catch(() => discard_path(root_path))
    }
  }
}
