import { Page } from '#app/components/layout/page.jsx'

export const ImportPage = () => <Page title='Import' />
