// The started app: its screens, and the boundary that survives a render error.

import { ErrorBoundary } from 'react-error-boundary'
import { NativeRouter } from 'react-router-native'

import { PlayerTheme } from '#app/components/common/player-theme.jsx'
import { ImportOpener } from '#app/components/import/import-opener.jsx'
import { RenderErrorScreen } from '#app/components/layout/recovery-screen.jsx'
import { Shell } from '#app/components/layout/shell.jsx'
import { ThemedRoot } from '#app/components/layout/themed-root.jsx'
import { useRecord } from '#app/hooks/use-storage.js'
import { BookDetailPage } from '#app/pages/book-detail.jsx'
import { BookListPage } from '#app/pages/book-list.jsx'
import { CoverSearchPage } from '#app/pages/cover-search.jsx'
import { DiscoverPage } from '#app/pages/discover.jsx'
import { EditBookPage } from '#app/pages/edit-book.jsx'
import { ImportPage } from '#app/pages/import.jsx'
import { JournalPage } from '#app/pages/journal.jsx'
import { PlayerPage } from '#app/pages/player.jsx'
import { RateBookPage } from '#app/pages/rate-book.jsx'
import { SettingsPage } from '#app/pages/settings.jsx'
import { ShelfPage } from '#app/pages/shelf.jsx'
import { StoragePage } from '#app/pages/storage.jsx'
import { ROUTES } from '#app/routes.js'
import { player_theme } from '#app/styles/themes.js'

const SCREEN_ROUTES = [
  { path: ROUTES.shelf, element: <ShelfPage /> },
  { path: ROUTES.journal, element: <JournalPage /> },
  { path: ROUTES.discover, element: <DiscoverPage /> },
  { path: ROUTES.settings, element: <SettingsPage /> },
  { path: ROUTES.storage, element: <StoragePage /> },
  { path: ROUTES.book_detail, element: <BookDetailPage /> },
  { path: ROUTES.book_list, element: <BookListPage /> },
  { path: ROUTES.import, element: <ImportPage />, is_full_screen: true },
  { path: ROUTES.edit_book, element: <EditBookPage />, is_full_screen: true },
  { path: ROUTES.cover_search, element: <CoverSearchPage />, is_full_screen: true },
  { path: ROUTES.rate_book, element: <RateBookPage />, is_full_screen: true },
  // The scrubber starts at the left edge, where a drag must not go back.
  {
    path: ROUTES.player,
    element: <PlayerTheme><PlayerPage /></PlayerTheme>,
    is_full_screen: true,
    has_back_swipe: false,
    theme: player_theme
  }
]

const ROUTER_FUTURE_FLAGS = { v7_startTransition: false, v7_relativeSplatPath: true }

export const App = () => (
  <ThemedRoot appearance={useRecord('settings').appearance}>
    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
      <NativeRouter future={ROUTER_FUTURE_FLAGS}>
        <Shell screen_routes={SCREEN_ROUTES} />
        <ImportOpener />
      </NativeRouter>
    </ErrorBoundary>
  </ThemedRoot>
)
