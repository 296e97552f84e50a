// The buttons in the shelf's header.

import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down'
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid'
import ListIcon from 'lucide-react-native/icons/list'
import PlusIcon from 'lucide-react-native/icons/plus'
import SquareCheckIcon from 'lucide-react-native/icons/square-check'

import { ActionMenu } from '#app/components/common/action-menu.jsx'
import { IconButton } from '#app/components/common/button.jsx'

const SORT_OPTIONS = [
  { sort: 'recent', label: 'Recent', description: 'Last played or added first' },
  { sort: 'title', label: 'Title', description: 'A to Z' },
  { sort: 'author', label: 'Author', description: 'A to Z, each series in order' },
  { sort: 'progress', label: 'Progress', description: 'Furthest along first' }
]

export const ShelfToolbar = ({ view, open_dialog, on_view_change, on_select, on_import }) => {
  const sort_items = SORT_OPTIONS.map(({ sort, ...item }) => ({
    ...item,
    is_checked: sort === view.sort,
    on_press: () => on_view_change({ sort })
  }))
  return (
    <>
      <IconButton icon={SquareCheckIcon} label='Select books' on_press={on_select} />
      <IconButton icon={ArrowUpDownIcon} label='Sort' on_press={() => open_dialog(ActionMenu, { title: 'Sort by', items: sort_items })} />
      {view.layout === 'grid'
        ? <IconButton icon={ListIcon} label='Show as list' on_press={() => on_view_change({ layout: 'list' })} />
        : <IconButton icon={LayoutGridIcon} label='Show as grid' on_press={() => on_view_change({ layout: 'grid' })} />}
      <IconButton icon={PlusIcon} variant='primary' label='Import' on_press={on_import} />
    </>
  )
}
