// The values that both native projects repeat from the JavaScript sources.

import { readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { FONTS } from '#app/styles/metrics.js'

import { PROJECT_DIRECTORY, read_project_file } from './react-native-cli.js'

export const APP_ID = 'app.flyleaf'
export const APP_NAME = JSON.parse(read_project_file('app.json')).name
export const APP_VERSION = JSON.parse(read_project_file('package.json')).version
export const FONT_FILE_NAMES = Object.values(FONTS).map((family) => `${family}.otf`)

const GENERATED_NAMES = ['build', 'Pods', '.gradle', '.kotlin', '.cxx', '.idea', 'xcuserdata']

/** Reads the source text, because themes.js imports React Native. */
export const read_theme_token = (theme_name, token_name) =>
  read_project_file('src/app/styles/themes.js').match(new RegExp(`${theme_name}_theme = [^]*? ${token_name}: '(#\\w+)'`))[1]

/** Lists the files beneath `directory`, without build output. */
export const list_project_files = (directory) => readdirSync(join(PROJECT_DIRECTORY, directory))
  .filter((name) => !GENERATED_NAMES.includes(name))
  .map((name) => join(directory, name))
  .flatMap((path) => statSync(join(PROJECT_DIRECTORY, path)).isDirectory() ? list_project_files(path) : [path])

export const list_template_leftovers = (directory) =>
  list_project_files(directory)
    .filter((path) => /hello ?(world|app)|reactjs\.native\.example|Powered by/i.test(path + read_project_file(path)))
