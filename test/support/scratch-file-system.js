import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { prepare_directories } from '#app/storage/paths.js'
import { create_file_system } from '#dev/node/file-system.js'

/** Creates a directory that is removed when the test of `test_context` ends. */
export const create_scratch_directory = async (test_context) => {
  const directory = await mkdtemp(join(tmpdir(), 'flyleaf-test-'))
  test_context.after(() => rm(directory, { recursive: true, force: true }))
  return directory
}

/** Creates a Node `FileSystem` with the app's directories, in a scratch directory. */
export const create_scratch_file_system = async (test_context) => {
  const root_directory = await create_scratch_directory(test_context)
  const file_system = create_file_system({ root_directory })
  await prepare_directories({ file_system })
  return { file_system, root_directory }
}
