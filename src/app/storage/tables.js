// Every table of device storage. A definition has a zod `schema`, and optionally
// `default_value` (for an absent record; else null), `is_singleton`,
// `instance_name` ('checkpoints' for records written during playback) and
// `is_removed_with_book` (keyed by book id, and cleared when that book is removed).

import { DISCOVER_TABLES } from './schemas/discover.js'
import { IMPORTER_TABLES } from './schemas/importer.js'
import { JOURNAL_TABLES } from './schemas/journal.js'
import { LIBRARY_TABLES } from './schemas/library.js'
import { PLAYBACK_TABLES } from './schemas/playback.js'
import { SETTINGS_TABLES } from './schemas/settings.js'
import { SYNC_TABLES } from './schemas/sync.js'

export const TABLE_DEFINITIONS = {
  ...DISCOVER_TABLES,
  ...IMPORTER_TABLES,
  ...JOURNAL_TABLES,
  ...LIBRARY_TABLES,
  ...PLAYBACK_TABLES,
  ...SETTINGS_TABLES,
  ...SYNC_TABLES
}
