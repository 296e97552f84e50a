// Many string items packed into one buffer. IndexedDB loads it far faster than as many
// records, and a value is decoded only when it is read.

const text_decoder = new TextDecoder('utf-8', { ignoreBOM: true })
const text_encoder = new TextEncoder()

/** Packs `[key, value]` entries into an object that IndexedDB can store. */
export const pack_snapshot = (entries) => {
  const chunks = entries.map(([, value]) => text_encoder.encode(value))
  const offsets = new Uint32Array(chunks.length + 1)
  chunks.forEach((chunk, index) => { offsets[index + 1] = offsets[index] + chunk.length })
  const bytes = new Uint8Array(offsets.at(-1))
  chunks.forEach((chunk, index) => bytes.set(chunk, offsets[index]))
  return { keys_json: JSON.stringify(entries.map(([key]) => key)), offsets, bytes }
}

/** Reads `snapshot` beneath the Map `changes`, in which null marks a removed key. */
export const read_snapshot = ({ snapshot: { keys_json, offsets, bytes } = pack_snapshot([]), changes }) => {
  const keys = JSON.parse(keys_json)
  const indexes = new Map()
  keys.forEach((key, index) => indexes.set(key, index))

  return {
    list_keys: () => keys.filter((key) => !changes.has(key)).concat([...changes.keys()].filter((key) => changes.get(key) !== null)),
    get_item: (key) => {
      if (changes.has(key)) return changes.get(key)
      const index = indexes.get(key)
      return index === undefined ? null : text_decoder.decode(bytes.subarray(offsets[index], offsets[index + 1]))
    }
  }
}
