import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import { Fragment, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'
import { generatePath, useNavigate } from 'react-router-native'

import { format_integer } from '#app/common/format.js'
import { get_slice_start } from '#app/common/ranges.js'
import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { ROUTES } from '#app/routes.js'
import { SPACE } from '#app/styles/metrics.js'

import { useBookList } from './book-lists.jsx'

/** A section with the first rows of a book's list, or those around its current row, and a link to the rest. */
export const ListPreview = ({ book, list_name }) => {
  const navigate = useNavigate()
  const { label, preview_count, items, current_index, render_item } = useBookList({ book, list_name })
  const [start_index, set_start_index] = useState(0)

  // The rows shift only when the current one leaves them, so tapping a row never moves it.
  const target_index = get_slice_start({ index: current_index, slice_length: preview_count, item_count: items.length })
  const is_current_visible = current_index >= start_index && current_index < start_index + preview_count
  if (!is_current_visible && start_index !== target_index) set_start_index(target_index)

  return items.length > 0 && (
    <Section label={label} count={format_integer(items.length)} content_style={styles.content}>
      {items.slice(start_index, start_index + preview_count).map((item, offset) => (
        <Fragment key={item.id}>
          {offset > 0 && <Divider />}
          {render_item({ item, index: start_index + offset })}
        </Fragment>
      ))}
      {items.length > preview_count && (
        <>
          <Divider />
          <ListRow
            title={`Show all ${format_integer(items.length)} ${label.toLowerCase()}`}
            trailing={<Icon icon={ChevronRightIcon} size={20} color='text_muted' />}
            on_press={() => navigate(generatePath(ROUTES.book_list, { book_id: book.id, list_name }))}
          />
        </>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: SPACE.xs }
})
