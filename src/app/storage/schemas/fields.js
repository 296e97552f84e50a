// Field schemas that several records share. Form limits apply to input only,
// so that a stored record stays readable when a limit changes.

import { z } from 'zod'

/** Safe as a path segment and as part of a storage key. New ids are UUIDs. */
export const id_schema = z.string().regex(/^[\w-]{1,64}$/)

/** `Date.prototype.toISOString` output, which sorts chronologically as text. */
export const timestamp_schema = z.iso.datetime({ precision: 3 })

export const milliseconds_schema = z.int().nonnegative()
