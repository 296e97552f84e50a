// The geometry of the shelf. Rows have a computed height, so the list can place any of them without measuring.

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
  const column_count = Math.max(1, Math.floor((content_width + ITEM_GAP_PT) / (min_cell_width + ITEM_GAP_PT)))
  const width = (content_width - ITEM_GAP_PT * (column_count - 1)) / column_count
  const details_height = Math.ceil(TEXT_HEIGHT_PT * font_scale) + PROGRESS_HEIGHT_PT + SPACE.xs
  const cover_size = Math.min(width, MAX_GRID_COVER_SIZE_PT)
  return layout === 'grid'
    ? { is_grid: true, column_count, width, cover_size, height: Math.ceil(cover_size) + details_height + 3 * SPACE.sm }
    : { is_grid: false, column_count, width, cover_size: LIST_COVER_SIZE_PT, height: Math.max(LIST_COVER_SIZE_PT, details_height) + 2 * SPACE.sm + 1 }
}
