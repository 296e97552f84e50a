// Numbers and indexes that are kept within a range.

export const clamp_number = (value, { min, max }) => Math.max(min, Math.min(max, value))

export const clamp_fraction = (value) => clamp_number(value, { min: 0, max: 1 })

/** Returns the first index of a slice of `slice_length` items that starts `leading_count` before `index`, as far as `item_count` allows. */
export const get_slice_start = ({ index, leading_count = 1, slice_length, item_count }) =>
  clamp_number(index - leading_count, { min: 0, max: item_count - slice_length })
