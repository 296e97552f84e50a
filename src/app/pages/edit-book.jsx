import { Page } from '#app/components/layout/page.jsx'

export const EditBookPage = () => <Page title='EditBook' />
