import { Page } from '#app/components/layout/page.jsx'

export const JournalPage = () => <Page title='Journal' />
