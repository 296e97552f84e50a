// `FileSystem` for Node. The `uri` of a source is its absolute path.

import { copyFile, mkdir, open, readdir, readFile, realpath, rename, rm, stat, statfs, writeFile } from 'node:fs/promises'
import { basename, join, sep } from 'node:path'
import { pathToFileURL } from 'node:url'

import { translate_errors } from '#app/services.js'
import { download_stream } from '#dev/download-stream.js'

const ERROR_CODES = { ENOENT: 'not_found', ENOSPC: 'no_space' }

/** Returns the `Source` for the file or directory at `absolute_path`. */
export const describe_source = async (absolute_path) => {
  const stats = await stat(absolute_path)
  const is_directory = stats.isDirectory()
  return { uri: absolute_path, name: basename(absolute_path), size_bytes: is_directory ? 0 : stats.size, is_directory }
}

// An entry that cannot be described, such as a dangling link, is listed without a size and fails when it is copied.
// A link to one of its own ancestors is omitted.
const list_sources = async (directory) => {
  const sources = await Promise.all((await readdir(directory, { withFileTypes: true })).map(async (entry) => {
    const uri = join(directory, entry.name)
    try {
      const is_cycle = entry.isSymbolicLink() && join(await realpath(directory), sep).startsWith(join(await realpath(uri), sep))
      return is_cycle ? [] : await describe_source(uri)
    } catch {
      return { uri, name: entry.name, size_bytes: null, is_directory: false }
    }
  }))
  return sources.flat()
}

export const read_file_range = async ({ absolute_path, offset, length }) => {
  const handle = await open(absolute_path)
  const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset).finally(() => handle.close())
  return buffer.subarray(0, bytesRead)
}

export const create_file_system = ({ root_directory }) => {
  const resolve_path = (path) => join(root_directory, path)

  const service = {
    create_directory: async ({ path }) => { await mkdir(resolve_path(path), { recursive: true }) },
    list_directory: async ({ path }) => (await list_sources(resolve_path(path))).map(({ uri, ...entry }) => entry),
    has_path: ({ path }) => stat(resolve_path(path)).then(() => true, () => false),
    get_file_size: async ({ path }) => (await stat(resolve_path(path))).size,
    read_range: ({ path, offset, length }) => read_file_range({ absolute_path: resolve_path(path), offset, length }),
    read_text: async ({ path }) => new TextDecoder().decode(await readFile(resolve_path(path))),
    write_file: ({ path, content }) => writeFile(resolve_path(path), content),
    move_path: ({ source_path, target_path }) => rename(resolve_path(source_path), resolve_path(target_path)),
    remove_path: ({ path }) => rm(resolve_path(path), { recursive: true, force: true }),
    list_source_directory: ({ uri }) => list_sources(uri),
    copy_source: ({ uri, path }) => copyFile(uri, resolve_path(path)),
    download_file: ({ path, ...params }) => download_stream({ ...params, write_stream: (stream) => writeFile(resolve_path(path), stream) }),
    get_free_bytes: async () => {
      const { bavail, bsize } = await statfs(root_directory)
      return bavail * bsize
    },
    get_file_url: ({ path }) => pathToFileURL(resolve_path(path)).href
  }

  return translate_errors({ service, get_error_code: (error) => ERROR_CODES[error.code] ?? 'io_error' })
}
