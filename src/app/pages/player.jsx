import { Page } from '#app/components/layout/page.jsx'

export const PlayerPage = () => <Page title='Player' />
