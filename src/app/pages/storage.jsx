import { Page } from '#app/components/layout/page.jsx'

export const StoragePage = () => <Page title='Storage' />
