// Computations whose JSON results must be the same on Hermes and on Node. Together they run every bundled library that needs no screen.

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js'
import { configureStore, createSlice } from '@reduxjs/toolkit'
import { createApi } from '@reduxjs/toolkit/query/react'
import axios from 'axios'
import { addWeeks } from 'date-fns/addWeeks'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { setIn } from 'formik'
import create_limiter from 'p-limit'
import Papa from 'papaparse'
import { v4 as create_uuid, version as get_uuid_version } from 'uuid'
import { z } from 'zod'

import { parse_server_url } from '#app/api/server-url.js'
import { format_date_time } from '#app/common/format.js'
import { sort_naturally } from '#app/importer/natural-sort.js'
import { decode_text } from '#app/metadata/text.js'
import { compute_sync_key } from '#app/sync/sync-key.js'

import { import_all_files, read_all_metadata } from './audio-checks.js'

const TEXTS = [
  'Part 10', 'part 2', 'Part 02b', 'Disc 2/1', 'Disc 10/1',
  'Émile', 'E\u0301mile', 'Straße', 'İstanbul', 'ΟΔΥΣΣΕΥΣ', 'Ｆｕｌｌ １２', '吾輩は猫', 'ألف ليلة', '📚'
]
const TIMESTAMP = '2026-03-29T00:30:00.000Z'

const run_store = async () => {
  const slice = createSlice({ name: 'ids', initialState: [], reducers: { add_id: (ids, { payload }) => { ids.push(payload) } } })
  const api = createApi({
    baseQuery: async (mood) => ({ data: [mood] }),
    endpoints: (builder) => ({ list_items: builder.query({ query: (mood) => mood }) })
  })
  const store = configureStore({
    reducer: { ids: slice.reducer, api: api.reducer },
    middleware: (get_defaults) => get_defaults().concat(api.middleware)
  })
  store.dispatch(slice.actions.add_id(7))
  const { data } = await store.dispatch(api.endpoints.list_items.initiate('Mystery'))
  return [store.getState().ids, data]
}

const send_request = async () => {
  const adapter = async (config) => ({ status: 200, data: JSON.stringify([axios.getUri(config), config.data]) })
  const options = { adapter, params: { q: 'Émile & co' }, signal: new AbortController().signal }
  return (await axios.put('https://example.test/covers', { positionMs: 1 }, options)).data
}

export const CHECKS = {
  'metadata reader': read_all_metadata,
  'import pipeline': import_all_files,
  'natural sort': () => sort_naturally({ items: TEXTS.map((text) => `${text}.mp3`) }),
  'sync key': () => TEXTS.map((title) => compute_sync_key({ title, author: 'A. Conan-Doyle', duration_ms: 21_365_000 })),
  'server address': () => ['192.168.1.20:3000', 'http://example.test', '[fd00::1]', 'Books.Example.test/'].map(parse_server_url),
  '@exodus/bytes': () => [
    ['utf-8', 'utf-16le', 'utf-16be', 'windows-1252'].map((encoding) => decode_text(Uint8Array.of(0xC3, 0xA9, 0x92, 0x41), encoding)),
    TEXTS.map((text) => new TextDecoder().decode(fromBase64(toBase64(new TextEncoder().encode(text)))))
  ],
  '@reduxjs/toolkit': run_store,
  axios: send_request,
  'date-fns': () => format_date_time(addWeeks(startOfISOWeek(new Date(TIMESTAMP)), 1)),
  formik: () => setIn({ title: '' }, 'author', 'Melville'),
  'p-limit': () => create_limiter(2).map(TEXTS, async (text) => text.length),
  papaparse: () => Papa.unparse([TEXTS, ['=1+1', 'a,"b"\n']], { escapeFormulae: true }),
  uuid: () => [get_uuid_version(create_uuid()), new Set([create_uuid(), create_uuid()]).size],
  zod: () => [{ ratedAt: TIMESTAMP, stars: 4.5 }, { ratedAt: 'today', stars: 4.2 }].map((value) => {
    const schema = z.object({ ratedAt: z.iso.datetime(), stars: z.number().multipleOf(0.5), removed: z.boolean().default(false) })
    const { data, error } = schema.safeParse(value)
    return data ?? error.issues.map((issue) => issue.message)
  })
}

/** Resolves with `{ value }` or `{ error }` for each key of `CHECKS`. */
export const run_checks = async (base64_by_name) => {
  const files = new Map(Object.entries(base64_by_name).map(([name, text]) => [name, fromBase64(text)]))
  const results = {}
  for (const [name, run_check] of Object.entries(CHECKS)) {
    results[name] = await Promise.resolve(files).then(run_check).then((value) => ({ value }), (error) => ({ error: error.stack }))
  }
  return results
}
