// The phone's storage, shared by the library fakes: a scratch directory that holds the app's
// sandbox and the user's own files, which the app can read only while it has a grant.

import { mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { Platform } from 'react-native'

export const IS_IOS = Platform.OS === 'ios'

// The space makes an undecoded or unencoded URL fail.
const ROOT_DIRECTORY = mkdtempSync(join(tmpdir(), 'flyleaf phone-'))
const SANDBOX_DIRECTORY = join(ROOT_DIRECTORY, 'sandbox')
export const DOCUMENTS_DIRECTORY = join(SANDBOX_DIRECTORY, 'Documents')
export const CACHES_DIRECTORY = join(SANDBOX_DIRECTORY, 'Caches')
const CONTENT_URI_PREFIX = 'content://com.android.providers.downloads.documents/document/msf%3A'

const content_paths = []
const granted_paths = new Set()

/** `free_bytes` limits the size of each written file. */
export const disk = { free_bytes: 0, backup_exclusions: new Set() }

export const create_native_error = (code, message) => Object.assign(new Error(message), { code })

/** Returns a percent-encoded file URL on iOS, and an opaque content URI on Android. */
export const get_uri = (path) => IS_IOS
  ? pathToFileURL(statSync(path).isDirectory() ? `${path}/` : path).href
  : CONTENT_URI_PREFIX + (content_paths.push(path) - 1)

/** Grants access to `path` and everything beneath it, and returns its URI. */
export const grant_access = (path) => {
  granted_paths.add(path)
  return get_uri(path)
}

export const revoke_access = (path) => granted_paths.delete(path.replace(/\/$/, ''))

/** Returns the real path of an absolute path or content URI; throws EPERM when the app has no access to it. */
export const resolve_location = (location) => {
  const path = location.startsWith(CONTENT_URI_PREFIX) ? content_paths[location.slice(CONTENT_URI_PREFIX.length)] : location
  if ([SANDBOX_DIRECTORY, ...granted_paths].some((parent) => `${path}/`.startsWith(`${parent}/`))) return path
  throw create_native_error('EPERM', `EPERM: no access to ${location}`)
}

/** Writes as much of `bytes` as fits, and throws ENOSPC when that is not all. */
export const write_bytes = (path, bytes) => {
  writeFileSync(path, bytes.subarray(0, disk.free_bytes))
  if (bytes.length > disk.free_bytes) throw create_native_error('ENOSPC', 'write failed: ENOSPC (No space left on device)')
}

/** Writes files into `directory`, by default a new one outside the sandbox, and returns the paths of its top-level entries. */
export const create_files = (content_by_path, directory = mkdtempSync(join(ROOT_DIRECTORY, 'user-'))) => {
  for (const [path, content] of Object.entries(content_by_path)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true })
    writeFileSync(join(directory, path), content)
  }
  return [...new Set(Object.keys(content_by_path).map((path) => join(directory, path.split('/')[0])))]
}

beforeEach(() => {
  rmSync(SANDBOX_DIRECTORY, { recursive: true, force: true })
  for (const directory of [DOCUMENTS_DIRECTORY, CACHES_DIRECTORY]) mkdirSync(directory, { recursive: true })
  granted_paths.clear()
  Object.assign(disk, { free_bytes: 64e9, backup_exclusions: new Set() })
})

afterAll(() => rmSync(ROOT_DIRECTORY, { recursive: true, force: true }))
