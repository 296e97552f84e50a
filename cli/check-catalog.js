// `node cli/check-catalog.js FILE…` loads sample files of both sources into a scratch database with
// `npm run catalog:load`, measures the hit rate of cover search on them, and fails below the target.

import { execFileSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

import { measure_hit_rate, read_sample_books } from '#bench/support/hit-rate.js'
import { DEVELOPMENT_STYLES, HELD_OUT_STYLES } from '#bench/support/tag-queries.js'
import { create_postgres_stores } from '#server/postgres-stores.js'
import { create_test_database } from '#test/support/database.js'

const MIN_HIT_RATE = 0.95
const SAMPLE_COUNT = 50
const QUERY_SETS = [
  { name: 'development', styles: DEVELOPMENT_STYLES, parity: 0 },
  { name: 'held-out', styles: HELD_OUT_STYLES, parity: 1 }
]

const paths = process.argv.slice(2)
const { database_url, drop_database } = await create_test_database()
const { stores: { catalog_store }, prepare_database, close_stores } = create_postgres_stores({ database_url })

try {
  await prepare_database()
  const script_path = fileURLToPath(new URL('load-catalog.js', import.meta.url))
  execFileSync(process.execPath, [script_path, ...paths], { env: { ...process.env, DATABASE_URL: database_url }, stdio: 'inherit' })

  const books_by_source = await read_sample_books(paths)
  for (const { name, styles, parity } of QUERY_SETS) {
    const { query_count, misses } = await measure_hit_rate({ catalog_store, books_by_source, styles, parity, sample_count: SAMPLE_COUNT })
    const hit_rate = 1 - misses.length / query_count
    console.log(`Top-3 hit rate, ${name} set: ${(100 * hit_rate).toFixed(1)}% (${query_count - misses.length} of ${query_count})`)
    for (const { style_name, text } of misses) console.log(`  missed (${style_name}): ${text}`)
    if (hit_rate < MIN_HIT_RATE) process.exitCode = 1
  }
} finally {
  await close_stores()
  await drop_database()
}
