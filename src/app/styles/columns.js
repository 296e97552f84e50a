/** Divides `width` into as many equal columns of at least `min_column_width` as fit, `gap` apart. */
export const compute_columns = ({ width, min_column_width, gap, min_column_count = 1 }) => {
  const column_count = Math.max(min_column_count, Math.floor((width + gap) / (min_column_width + gap)))
  return { column_count, column_width: (width - gap * (column_count - 1)) / column_count }
}
