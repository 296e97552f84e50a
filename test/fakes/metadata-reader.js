// A metadata reader for files that hold their metadata as JSON, so that import tests need no real audio.

import { ImportError } from '#app/metadata/import-error.js'
import { select_tags } from '#app/metadata/tags.js'

const DEFAULT_METADATA = { format: 'mp3', duration_ms: 60_000, is_duration_estimated: false, chapters: [], chapter_kind: 'standard' }

/** Returns the content of a fake audio file. `fields` holds any of `AudioMetadata`, with `cover` bytes, or an `error_code`. */
export const encode_fake_audio = ({ cover, ...fields } = {}) => JSON.stringify({ ...fields, cover: cover && [...cover] })

export const create_fake_metadata_reader = ({ file_system }) => ({
  read_metadata: async ({ path }) => {
    const { error_code, tags, cover, ...fields } = JSON.parse(await file_system.read_text({ path }))
    if (error_code) throw new ImportError({ code: error_code })
    return {
      ...DEFAULT_METADATA,
      ...fields,
      tags: { ...select_tags([]), ...tags },
      read_cover: cover ? async () => Uint8Array.from(cover) : null
    }
  }
})
