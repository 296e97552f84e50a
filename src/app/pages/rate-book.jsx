import { Page } from '#app/components/layout/page.jsx'

export const RateBookPage = () => <Page title='RateBook' />
