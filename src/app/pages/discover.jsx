import { Page } from '#app/components/layout/page.jsx'

export const DiscoverPage = () => <Page title='Discover' />
