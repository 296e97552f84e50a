import { Page } from '#app/components/layout/page.jsx'

export const ShelfPage = () => <Page title='Shelf' />
