// `FileSystem` for browsers, on the origin private file system.

import { translate_errors } from '#app/services.js'
import { download_stream } from '#dev/download-stream.js'

const ERROR_CODES = { NotFoundError: 'not_found', QuotaExceededError: 'no_space', AbortError: 'aborted' }

const move_handle = async ({ handle, target_parent, target_name }) => {
  if (handle.kind === 'file') return handle.move(target_parent, target_name)
  // Browsers move only files, so a directory is moved entry by entry.
  const target_directory = await target_parent.getDirectoryHandle(target_name, { create: true })
  for (const child of await Array.fromAsync(handle.values())) await move_handle({ handle: child, target_parent: target_directory, target_name: child.name })
}

/** Also has `open_blob` and `open_writable`, which the other stand-ins use. */
export const create_file_system = async ({ device_name, source_registry }) => {
  const root = await (await navigator.storage.getDirectory()).getDirectoryHandle(device_name, { create: true })

  const get_directory = async (segments, options) => {
    let directory = root
    for (const name of segments) directory = await directory.getDirectoryHandle(name, options)
    return directory
  }

  const resolve_parent = async (path) => {
    const segments = path.split('/')
    return { parent: await get_directory(segments.slice(0, -1)), name: segments.at(-1) }
  }

  const get_handle = async (path, options) => {
    const { parent, name } = await resolve_parent(path)
    return parent.getFileHandle(name, options).catch((error) => error.name === 'TypeMismatchError' ? parent.getDirectoryHandle(name) : Promise.reject(error))
  }

  const open_blob = async ({ path }) => (await get_handle(path)).getFile()
  const open_writable = async ({ path }) => (await get_handle(path, { create: true })).createWritable()
  const has_path = ({ path }) => get_handle(path).then(() => true, () => false)

  const remove_path = async ({ path }) => {
    if (!await has_path({ path })) return
    const { parent, name } = await resolve_parent(path)
    await parent.removeEntry(name, { recursive: true })
  }

  const service = {
    open_blob,
    open_writable,
    has_path,
    remove_path,
    create_directory: async ({ path }) => { await get_directory(path.split('/'), { create: true }) },
    list_directory: async ({ path }) => Promise.all((await Array.fromAsync((await get_directory(path.split('/'))).values())).map(async (handle) => (
      { name: handle.name, is_directory: handle.kind === 'directory', size_bytes: handle.kind === 'file' ? (await handle.getFile()).size : 0 }
    ))),
    get_file_size: async ({ path }) => (await open_blob({ path })).size,
    read_range: async ({ path, offset, length }) => new Uint8Array(await (await open_blob({ path })).slice(offset, offset + length).arrayBuffer()),
    read_text: async ({ path }) => (await open_blob({ path })).text(),
    write_file: async ({ path, content }) => new Blob([content]).stream().pipeTo(await open_writable({ path })),
    move_path: async ({ source_path, target_path }) => {
      const { parent, name } = await resolve_parent(target_path)
      await move_handle({ handle: await get_handle(source_path), target_parent: parent, target_name: name })
      await remove_path({ path: source_path })
    },
    list_source_directory: ({ uri }) => source_registry.get_content(uri),
    copy_source: async ({ uri, path, on_progress, signal }) => {
      let copied_bytes = 0
      const progress_counter = new TransformStream({
        transform: (chunk, controller) => {
          controller.enqueue(chunk)
          on_progress?.(copied_bytes += chunk.length)
        }
      })
      await source_registry.get_content(uri).stream().pipeThrough(progress_counter).pipeTo(await open_writable({ path }), { signal })
    },
    download_file: ({ path, ...params }) => download_stream({ ...params, write_stream: async (stream) => stream.pipeTo(await open_writable({ path })) }),
    get_free_bytes: async () => {
      const { quota, usage } = await navigator.storage.estimate()
      return quota - usage
    },
    get_file_url: async ({ path }) => URL.createObjectURL(await open_blob({ path }))
  }

  return translate_errors({ service, get_error_code: (error) => ERROR_CODES[error.name] ?? 'io_error' })
}
