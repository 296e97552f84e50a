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

/** Compares numbers by value and strings by code unit. */
export const compare_keys = (left, right) => left < right ? -1 : Number(left > right)

/** Returns a copy of `items` in ascending order of `get_key`. The sort is stable. */
export const sort_by = (items, get_key) => [...items].sort((left, right) => compare_keys(get_key(left), get_key(right)))

export const sum_by = (items, get_value) => items.reduce((sum, item) => sum + get_value(item), 0)

/** Returns those of `records` whose `id` is in neither `stored_records` nor an earlier entry. */
export const filter_new_records = ({ records, stored_records }) => {
  const ids = new Set(stored_records.map((record) => record.id))
  return records.filter(({ id }) => !ids.has(id) && ids.add(id))
}
