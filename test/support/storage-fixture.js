// The version-1 device: "Emma" (loaded, at 1:10 of 3:00), "Candide" (finished), "Walden" (no audio),
// the removed "Kim", sync on, and one interrupted operation of each kind.

import { readFile } from 'node:fs/promises'

import { TABLE_DEFINITIONS } from '#app/storage/tables.js'

import { build_audio, build_image } from './import-inputs.js'

export const TRACK_DURATION_MS = 60_000
export const TABLE_NAMES = Object.keys(TABLE_DEFINITIONS)

const { instances, paths } = JSON.parse(await readFile(new URL('../fixtures/formats/device-storage-v1.json', import.meta.url), 'utf8'))
const contents_by_extension = { mp3: build_audio({ duration_ms: TRACK_DURATION_MS }), jpg: await build_image(40) }

export const FIXTURE_RECORDS = { ...instances.library, ...instances.checkpoints }

/** `[path, content]` per file. */
export const FIXTURE_FILES = paths.map((path) => [path, contents_by_extension[path.split('.').at(-1)]])

/** The files that outlast start-up recovery. */
export const LIBRARY_PATHS = paths.filter((path) => /emma|candide/.test(path)).sort()

export const WALDEN_INPUTS = { 'walden.mp3': build_audio({ duration_ms: TRACK_DURATION_MS, album: 'Walden', artist: 'Henry Thoreau' }) }

export const list_fixture_keys = (table_name) => Object.keys(FIXTURE_RECORDS).filter((key) => key.startsWith(`${table_name}/`))

/** Returns the text of the record under `key`, cut after `fraction` of it. */
export const truncate_record = (key, fraction = 0.6) => {
  const text = JSON.stringify(FIXTURE_RECORDS[key])
  return text.slice(0, text.length * fraction)
}

/** Returns a Map of stored text per instance name. `texts_by_key` replaces some of it. */
export const build_fixture_items = (texts_by_key = {}) => Object.fromEntries(Object.entries(instances).map(([name, records]) => (
  [name, new Map(Object.entries(records).map(([key, record]) => [key, texts_by_key[key] ?? JSON.stringify(record)]))]
)))
