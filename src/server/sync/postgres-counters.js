// The rate limit counters of the PostgreSQL sync store.

// The key order prevents deadlocks.
const INCREMENT_COUNTERS_SQL = `
  INSERT INTO request_counters AS stored (counter_key, request_count, window_ends_at)
  SELECT *, $4 FROM unnest($1::text[], $2::integer[]) AS request (counter_key, increment) ORDER BY counter_key
  ON CONFLICT (counter_key) DO UPDATE SET
    request_count = excluded.request_count + CASE WHEN stored.window_ends_at > $3 THEN stored.request_count ELSE 0 END,
    window_ends_at = CASE WHEN stored.window_ends_at > $3 THEN stored.window_ends_at ELSE excluded.window_ends_at END
  RETURNING *`

/** Resolves with one counter for each of `increments`, whose keys are distinct. */
export const increment_counters = async ({ client, increments, time_ms, window_ms }) => {
  const counter_keys = increments.map(({ counter_key }) => counter_key)
  const values = [counter_keys, increments.map(({ increment }) => increment), new Date(time_ms), new Date(time_ms + window_ms)]
  const { rows } = await client.query({ name: 'increment_counters', text: INCREMENT_COUNTERS_SQL, values })
  const rows_by_key = new Map(rows.map((row) => [row.counter_key, row]))
  return counter_keys
    .map((counter_key) => rows_by_key.get(counter_key))
    .map(({ request_count, window_ends_at }) => ({ request_count, window_end_ms: window_ends_at.getTime() }))
}

export const delete_expired_counters = async ({ client, time_ms }) => {
  await client.query(`
    DELETE FROM request_counters
    WHERE counter_key IN (SELECT counter_key FROM request_counters WHERE window_ends_at <= $1 FOR UPDATE SKIP LOCKED)`, [new Date(time_ms)])
}
