import EllipsisIcon from 'lucide-react-native/icons/ellipsis'
import PencilIcon from 'lucide-react-native/icons/pencil'
import { useNavigate } from 'react-router-native'

import { BookDetailMenu } from '#app/components/book/book-menus.jsx'
import { BookSummary } from '#app/components/book/book-summary.jsx'
import { ListPreview } from '#app/components/book/list-preview.jsx'
import { ListeningControls } from '#app/components/book/listening-controls.jsx'
import { ReviewSection } from '#app/components/book/review-section.jsx'
import { RouteBook } from '#app/components/book/route-book.jsx'
import { IconButton } from '#app/components/common/button.jsx'
import { ExpandableText } from '#app/components/common/expandable-text.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useDialog } from '#app/hooks/use-dialog.js'
import { get_book_path, ROUTES } from '#app/routes.js'

const BookDetail = ({ book }) => {
  const navigate = useNavigate()
  const { dialog, open_dialog } = useDialog()
  const render_list = (list_name) => <ListPreview key={list_name} book={book} list_name={list_name} />

  const actions = (
    <>
      <IconButton icon={PencilIcon} size={20} label='Edit' on_press={() => navigate(get_book_path(ROUTES.edit_book, book.id))} />
      <IconButton icon={EllipsisIcon} label='More actions' on_press={() => open_dialog(BookDetailMenu, { book })} />
    </>
  )

  return (
    <Page has_back_button actions={actions}>
      <BookSummary book={book} />
      <ListeningControls book={book} />
      <ReviewSection book={book} open_dialog={open_dialog} />
      {['ratings', 'quotes', 'bookmarks'].map(render_list)}
      {Boolean(book.description) && <Section label='Description'><ExpandableText text={book.description} variant='secondary' /></Section>}
      {['chapters', 'tracks'].map(render_list)}
      {dialog}
    </Page>
  )
}

export const BookDetailPage = () => <RouteBook screen={BookDetail} />
