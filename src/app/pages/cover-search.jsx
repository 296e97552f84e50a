import { Page } from '#app/components/layout/page.jsx'

export const CoverSearchPage = () => <Page title='CoverSearch' />
