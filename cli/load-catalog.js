// `npm run catalog:load -- FILE…`. Progress goes to standard error, and the report to standard output.

import { basename, resolve } from 'node:path'
import { parseArgs } from 'node:util'

import { load_catalog } from '#server/catalog/loader/load-catalog.js'
import { migrate_database } from '#server/database/migrate.js'
import { read_config } from '#server/read-config.js'

const USAGE = `Usage: DATABASE_URL=postgres://… npm run catalog:load -- FILE…

Each FILE is an Open Library dump (works, authors or redirects) or a LibriVox API response,
plain or gzipped. A run replaces each kind of record that it reads (works, authors, redirects,
recordings), so name all files of one kind together.`

// A terminal redraws one line; a log receives a line at each interval.
const PROGRESS_INTERVAL_MS = process.stderr.isTTY ? 200 : 5000
const CLEAR_LINE = process.stderr.isTTY ? '\r\x1b[K' : ''

const format_integer = (value) => value.toLocaleString('en-US')

let next_progress_ms = 0

const print_progress = ({ path, record_count, read_bytes, size_bytes }) => {
  if (performance.now() < next_progress_ms) return
  next_progress_ms = performance.now() + PROGRESS_INTERVAL_MS
  const percentage = size_bytes > 0 ? `${Math.floor(100 * read_bytes / size_bytes)}%, ` : ''
  const line_end = process.stderr.isTTY ? '' : '\n'
  process.stderr.write(`${CLEAR_LINE}Reading ${basename(path)}: ${percentage}${format_integer(record_count)} records${line_end}`)
}

const print_file_report = ({ path, record_count, row_counts, skips }) => {
  process.stderr.write(CLEAR_LINE)
  const skipped_count = skips.reduce((sum, { count }) => sum + count, 0)
  console.log(`${basename(path)}: ${format_integer(record_count)} read, ${format_integer(skipped_count)} skipped`)
  for (const [kind, count] of Object.entries(row_counts)) console.log(`  kept ${format_integer(count)}: ${kind}`)
  for (const { reason, count, first_position } of skips) {
    console.log(`  skipped ${format_integer(count)}: ${reason}; first at record ${format_integer(first_position)}`)
  }
}

const run_load = async () => {
  const { values: options, positionals } = parseArgs({ options: { help: { type: 'boolean', short: 'h' } }, allowPositionals: true })
  if (options.help) return console.log(USAGE)
  if (positionals.length === 0) throw new Error(`Expected at least one FILE.\n\n${USAGE}`)

  const { database_url } = read_config({ DATABASE_URL: process.env.DATABASE_URL })
  await migrate_database({ database_url })
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const paths = positionals.map((path) => resolve(process.env.INIT_CWD ?? '', path))
  const listeners = { on_progress: print_progress, on_file: print_file_report, on_step: console.error }
  const results = await load_catalog({ database_url, paths, ...listeners })
  for (const { source_name, book_count, authorless_count } of results) {
    console.log(`Replaced ${source_name}: ${format_integer(book_count)} books, ${format_integer(authorless_count)} without a known author`)
  }
}

await run_load().catch((error) => {
  console.error(`${CLEAR_LINE}Nothing was loaded. ${error.message || error.code}`)
  process.exit(1)
})
