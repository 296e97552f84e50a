// Runs React Native's own command-line tools from the project root.

import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))

export const read_project_file = (path) => readFileSync(join(PROJECT_DIRECTORY, path), 'utf8')

/** Resolves with the standard output, and rejects on a non-zero exit code. */
export const run_program = async (path, program_arguments) =>
  (await promisify(execFile)(path, program_arguments, { cwd: PROJECT_DIRECTORY, maxBuffer: Infinity })).stdout

export const run_react_native = (...cli_arguments) => run_program(process.execPath, ['node_modules/react-native/cli.js', ...cli_arguments])

/** Bundles with the options of a release build for Hermes, and writes the source map to `<bundle_path>.map`. */
export const build_release_bundle = ({ entry_path, platform, bundle_path }) => run_react_native(
  'bundle', '--platform', platform, '--dev', 'false', '--minify', 'false',
  '--entry-file', entry_path, '--bundle-output', bundle_path, '--sourcemap-output', `${bundle_path}.map`
)

const HERMESC_PATHS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

/** Compiles with the options of a release build, and resolves with the path of the bytecode. */
export const compile_bundle = async (bundle_path) => {
  const hermesc_path = join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform])
  await run_program(hermesc_path, ['-O', '-w', '-emit-binary', '-out', `${bundle_path}.hbc`, bundle_path])
  return `${bundle_path}.hbc`
}
