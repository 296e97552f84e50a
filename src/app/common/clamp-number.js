/** Returns the number from `min` to `max` that is nearest to `value`, or `min` when that range is empty. */
export const clamp_number = (value, min, max) => Math.max(min, Math.min(max, value))
