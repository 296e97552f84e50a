// The geometry of the shelf. Rows have a computed height, so the list can position any of them without measuring.

import { compute_columns } from '#app/styles/columns.js'
import { SPACE, TEXT_VARIANTS } from '#app/styles/metrics.js'

export const ITEM_GAP_PT = SPACE.md
export const PROGRESS_HEIGHT_PT = 3

const MIN_CELL_WIDTH_PT = { grid: 136, list: 340 }
// A phone in landscape shows a whole row only with smaller cells.
const SHORT_WINDOW_CELL_SCALE = 0.85
// Large text can leave one column, which a cover would otherwise fill.
const MAX_GRID_COVER_SIZE_PT = 212
const LIST_COVER_SIZE_PT = 72
// Two lines of title, the author and the progress.
const TEXT_HEIGHT_PT = 2 * TEXT_VARIANTS.secondary_strong.lineHeight + 2 * TEXT_VARIANTS.caption.lineHeight

export const compute_shelf_layout = ({ layout, content_width, font_scale, is_short = false }) => {
  // Cells widen with large text, at half its rate.
  const min_cell_width = MIN_CELL_WIDTH_PT[layout] * (is_short ? SHORT_WINDOW_CELL_SCALE : 1) * (1 + Math.max(1, font_scale)) / 2
  const { column_count, column_width } = compute_columns({ width: content_width, min_column_width: min_cell_width, gap: ITEM_GAP_PT })
  const details_height = Math.ceil(TEXT_HEIGHT_PT * font_scale) + PROGRESS_HEIGHT_PT + SPACE.xs
  const is_grid = layout === 'grid'
  const cover_size = is_grid ? Math.min(column_width, MAX_GRID_COVER_SIZE_PT) : LIST_COVER_SIZE_PT
  const height = is_grid ? Math.ceil(cover_size) + details_height + 3 * SPACE.sm : Math.max(cover_size, details_height) + 2 * SPACE.sm + 1
  return { is_grid, column_count, width: column_width, cover_size, height }
}
