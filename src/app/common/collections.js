// Grouping, ordering and summing of arrays.

/** `Map.groupBy`, which Hermes lacks. */
export const group_by = (items, get_key) => {
  const groups = new Map()
  for (const item of items) {
    const key = get_key(item)
    if (groups.has(key)) groups.get(key).push(item)
    else groups.set(key, [item])
  }
  return groups
}

export const list_groups = (items, get_key) => [...group_by(items, get_key).values()]

export const count_distinct = (items, get_key) => new Set(items.map((item) => get_key(item))).size

/** Returns a copy of `items` in ascending order of `get_key`, a number or a string compared by code unit. The sort is stable. */
export const sort_by = (items, get_key) => [...items].sort((left, right) => {
  const left_key = get_key(left)
  const right_key = get_key(right)
  return left_key < right_key ? -1 : Number(left_key > right_key)
})

export const sum_by = (items, get_value) => items.reduce((sum, item) => sum + get_value(item), 0)

/** Returns those of `records` whose `id` is in neither `stored_records` nor an earlier entry. */
export const filter_new_records = ({ records, stored_records }) => {
  const ids = new Set(stored_records.map((record) => record.id))
  return records.filter(({ id }) => !ids.has(id) && ids.add(id))
}
