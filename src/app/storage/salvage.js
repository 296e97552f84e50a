// Reads the intact parts of damaged JSON. Records hold no nested objects, and a quotation
// mark inside a string is escaped, so `"name":` starts a field wherever it occurs.

const ENTRY_START_PATTERN = /(?=\{"\w+":)/
const FIELD_START_PATTERN = /[{,](?="\w+":)/

const parse_json = (text) => {
  try {
    return JSON.parse(text)
  } catch {
    return {}
  }
}

/** Returns the entries of the array in `text` that pass `entry_schema`. */
export const salvage_entries = ({ text, entry_schema }) => text.split(ENTRY_START_PATTERN)
  .flatMap((part) => entry_schema.safeParse(parse_json(part.slice(0, part.lastIndexOf('}') + 1))).data ?? [])

/** Returns the fields of the object in `text` that pass their schema in `shape`. */
export const salvage_fields = ({ text, shape }) => {
  const parts = text.split(FIELD_START_PATTERN)
  // The last field needs its own closing brace, because a truncated number is still a number.
  const fields = parts.flatMap((part, index) => Object.entries(parse_json(index < parts.length - 1 ? `{${part}}` : `{${part}`)))
  return Object.fromEntries(fields.filter(([name, value]) => Object.keys(shape).includes(name) && shape[name].safeParse(value).success))
}
