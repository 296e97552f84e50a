import { Page } from '#app/components/layout/page.jsx'

export const BookDetailPage = () => <Page title='BookDetail' />
