// `FileSystem` for browsers, on the origin private file system.

import { translate_errors } from '#app/services.js'
import { download_stream } from '#dev/download-stream.js'

const ERROR_CODES = { NotFoundError: 'not_found', QuotaExceededError: 'no_space', AbortError: 'aborted' }
// The browser process writes a Blob without passing its bytes through the page. Progress and abort apply between slices.
const COPY_SLICE_BYTES = 16 * 1024 * 1024

const split_path = (path) => {
  const segments = path.split('/')
  return { name: segments.pop(), parent_path: segments.join('/') }
}

const describe_handle = async (handle) => {
  const is_directory = handle.kind === 'directory'
  return { name: handle.name, is_directory, size_bytes: is_directory ? 0 : (await handle.getFile()).size }
}

/** Also has `open_blob` and `open_writable`, which the other stand-ins use. */
export const create_file_system = async ({ device_name, source_registry }) => {
  const root = await (await navigator.storage.getDirectory()).getDirectoryHandle(device_name, { create: true })
  // Each lookup is a call to the browser process. The device lock keeps other pages from invalidating this cache.
  const handles_by_path = new Map([['', root]])

  const get_cached_handle = async (path, get_child) => {
    const { name, parent_path } = split_path(path)
    const handle = handles_by_path.get(path) ?? await get_child(await get_handle(parent_path), name)
    handles_by_path.set(path, handle)
    return handle
  }

  const get_handle = (path, options) => get_cached_handle(path, (parent, name) => parent.getFileHandle(name, options).catch((error) => {
    if (error.name !== 'TypeMismatchError') throw error
    return parent.getDirectoryHandle(name)
  }))

  const list_handles = async (path) => Array.fromAsync((await get_handle(path)).values())
  const open_blob = async ({ path }) => (await get_handle(path)).getFile()
  const open_writable = async ({ path }) => (await get_handle(path, { create: true })).createWritable()
  const has_path = ({ path }) => get_handle(path).then(() => true, () => false)

  const create_directory = async ({ path }) => {
    if (!handles_by_path.has(path)) await create_directory({ path: split_path(path).parent_path })
    await get_cached_handle(path, (parent, name) => parent.getDirectoryHandle(name, { create: true }))
  }

  const remove_path = async ({ path }) => {
    if (!await has_path({ path })) return
    const { name, parent_path } = split_path(path)
    await (await get_handle(parent_path)).removeEntry(name, { recursive: true }).finally(() => {
      for (const cached_path of handles_by_path.keys()) {
        if (cached_path === path || cached_path.startsWith(`${path}/`)) handles_by_path.delete(cached_path)
      }
    })
  }

  const move_path = async ({ source_path, target_path }) => {
    const { name, parent_path } = split_path(target_path)
    const handle = await get_handle(source_path)
    await handle.move(await get_handle(parent_path), name)
    handles_by_path.delete(source_path)
  }

  const write_blob = async ({ path, blob, on_progress, signal }) => {
    const writable = await open_writable({ path })
    try {
      for (let offset = 0; offset < blob.size; offset += COPY_SLICE_BYTES) {
        signal?.throwIfAborted()
        await writable.write(blob.slice(offset, offset + COPY_SLICE_BYTES))
        on_progress?.(Math.min(offset + COPY_SLICE_BYTES, blob.size))
      }
      await writable.close()
    } catch (error) {
      // An open stream would keep its file from being removed.
      await writable.abort().catch(() => {})
      throw error
    }
  }

  const service = {
    open_blob,
    open_writable,
    has_path,
    create_directory,
    remove_path,
    move_path,
    list_directory: async ({ path }) => Promise.all((await list_handles(path)).map(describe_handle)),
    get_file_size: async ({ path }) => (await open_blob({ path })).size,
    read_range: async ({ path, offset, length }) => {
      const blob = await open_blob({ path })
      return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
    },
    read_text: async ({ path }) => (await open_blob({ path })).text(),
    write_file: ({ path, content }) => write_blob({ path, blob: new Blob([content]) }),
    list_source_directory: ({ uri }) => source_registry.get_content(uri),
    copy_source: ({ uri, ...params }) => write_blob({ ...params, blob: source_registry.get_content(uri) }),
    download_file: ({ path, ...params }) =>
      download_stream({ ...params, write_stream: async (stream) => stream.pipeTo(await open_writable({ path })) }),
    get_free_bytes: async () => {
      const { quota, usage } = await navigator.storage.estimate()
      return quota - usage
    },
    get_file_url: async ({ path }) => URL.createObjectURL(await open_blob({ path }))
  }

  return translate_errors({ service, get_error_code: (error) => ERROR_CODES[error.name] ?? 'io_error' })
}
