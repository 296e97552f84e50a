// The listener's settings.

import { z } from 'zod'

const settings_schema = z.object({
  defaultSpeed: z.number().positive(),
  skipBackSec: z.int().positive(),
  skipForwardSec: z.int().positive(),
  syncEnabled: z.boolean(),
  serverUrl: z.string().nullable(),
  deviceId: z.string(),
  appearance: z.enum(['system', 'light', 'dark'])
})

export const SETTINGS_TABLES = {
  /** The keys of the corrupt records whose notice the listener has hidden. */
  dismissed_corrupt_keys: { schema: z.array(z.string()), is_singleton: true, default_value: [] },
  settings: {
    schema: settings_schema,
    is_singleton: true,
    default_value: {
      defaultSpeed: 1,
      skipBackSec: 15,
      skipForwardSec: 30,
      syncEnabled: false,
      serverUrl: null,
      deviceId: '',
      appearance: 'system'
    }
  }
}
