// `npm run -s inspect -- PATH…` imports the paths into a scratch library, as if they
// were picked together, and prints the books and errors as JSON.

import { existsSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

import { create_node_services, import_paths, start_import_context } from '#dev/node/import-paths.js'

const describe_book = ({ storage, book, draft }) => ({
  title: book.title,
  author: book.author,
  narrator: book.narrator,
  durationMs: book.durationMs,
  hasCover: book.coverPath !== null,
  tracks: storage.tracks.get(book.id).map(({ fileName, format, durationMs, order }) => {
    const { title, artist, album } = draft.tracks[order].tags
    return { fileName, format, durationMs, tags: { title, artist, album } }
  }),
  chapters: storage.chapters.get(book.id).map(({ title, startMs }) => ({ title, startMs }))
})

// npm runs a script in the package's directory, and keeps the caller's in INIT_CWD.
const paths = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '', path))
const missing_path = paths.find((path) => !existsSync(path))
if (paths.length === 0 || missing_path !== undefined) {
  console.error(missing_path === undefined ? 'Usage: npm run -s inspect -- PATH…' : `PATH ${missing_path} does not exist`)
  process.exit(2)
}

const root_directory = await mkdtemp(join(tmpdir(), 'flyleaf-inspect-'))
try {
  const { storage, importer } = await start_import_context(create_node_services({ root_directory }))
  const { commits, error_rows } = await import_paths({ importer, paths })
  console.log(JSON.stringify({
    books: commits.map((commit) => describe_book({ storage, ...commit })),
    errors: error_rows.map(({ file_name, code, message }) => ({ fileName: file_name, code, message }))
  }, null, 2))
} finally {
  await rm(root_directory, { recursive: true, force: true })
}
