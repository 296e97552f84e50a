// Seeded property tests. Set TEST_SEED to explore other inputs.

import fc from 'fast-check'

export const TEST_SEED = Number(process.env.TEST_SEED ?? 20_260_302)

export const assert_property = (property, { run_count = 100 } = {}) => fc.assert(property, { seed: TEST_SEED, numRuns: run_count })
