// Reproducible random values for generated data.

import { v4 as create_uuid } from 'uuid'

// The parameters of the MINSTD generator, whose products stay within a double's integer range.
const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271

export const create_seeded_random = (seed) => {
  let state = Math.abs(seed) % (MODULUS - 1) + 1
  const draw_fraction = () => (state = state * MULTIPLIER % MODULUS) / MODULUS
  /** Both bounds are inclusive. */
  const draw_integer = (min, max) => min + Math.floor(draw_fraction() * (max - min + 1))
  return {
    draw_fraction,
    draw_integer,
    draw_boolean: (probability) => draw_fraction() < probability,
    draw_item: (items) => items[draw_integer(0, items.length - 1)],
    draw_uuid: () => create_uuid({ random: new Uint8Array(16).map(() => draw_integer(0, 255)) })
  }
}
