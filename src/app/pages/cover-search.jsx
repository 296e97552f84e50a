// Cover Search: finds cover art online and makes the chosen image the book's cover.

import ImageOffIcon from 'lucide-react-native/icons/image-off'
import SearchIcon from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { RouteBook } from '#app/components/book/route-book.jsx'
import { IconButton } from '#app/components/common/button.jsx'
import { LoadingPlaceholder, Placeholder } from '#app/components/common/placeholder.jsx'
import { SearchField } from '#app/components/common/text-field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { CoverGrid } from '#app/components/discover/cover-grid.jsx'
import { FailurePlaceholder } from '#app/components/discover/request-failure.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { MiniPlayer } from '#app/components/player/mini-player.jsx'
import { ServerAddressDialog } from '#app/components/settings/sync-dialogs.jsx'
import { download_cover } from '#app/discover/covers.js'
import { useCatalogQuery } from '#app/hooks/use-catalog-query.js'
import { useCommand } from '#app/hooks/use-command.js'
import { useKeyboardVisible } from '#app/hooks/use-keyboard-visible.js'
import { useLeaveScreen } from '#app/hooks/use-leave-screen.js'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { useLoadedBook } from '#app/hooks/use-playback.js'
import { useTokens } from '#app/hooks/use-styles.js'
import { useToast } from '#app/hooks/use-toast.js'
import { SPACE } from '#app/styles/metrics.js'
import { player_theme } from '#app/styles/themes.js'

const OFFLINE_MESSAGE = 'Covers appear here as soon as you are back online. Your books still play.'

const build_params = (text) => text.trim() === '' ? null : { text: text.trim() }

/** The server address is edited here, because going to Settings would discard the text of an Edit Book screen beneath this one. */
const SearchFailure = ({ error, on_retry }) => {
  const [is_editing_address, set_is_editing_address] = useState(false)
  const close_dialog = () => {
    set_is_editing_address(false)
    on_retry()
  }
  return (
    <>
      <FailurePlaceholder
        error={error}
        title='Could not search'
        offline_message={OFFLINE_MESSAGE}
        settings_label='Set server address'
        on_retry={on_retry}
        on_open_settings={() => set_is_editing_address(true)}
      />
      {is_editing_address && <ServerAddressDialog on_dismiss={close_dialog} />}
    </>
  )
}

const SearchResults = ({ book, params }) => {
  const run_command = useCommand()
  const show_toast = useToast()
  const { content_width } = usePageLayout({ is_wide: true })
  const { data: results, error, retry_request } = useCatalogQuery({ endpoint_name: 'covers', params })
  const [downloading_url, set_downloading_url] = useState(null)
  const [is_saved, set_is_saved] = useState(false)

  // A download can end after the listener has opened another screen.
  useLeaveScreen(is_saved)

  const choose_cover = async (url) => {
    set_downloading_url(url)
    const { is_ok } = await run_command(download_cover, { book_id: book.id, url })
    if (is_ok) show_toast({ message: 'Cover updated' })
    set_is_saved(is_ok)
    set_downloading_url(null)
  }

  if (error) return <SearchFailure error={error} on_retry={retry_request} />
  if (results === undefined) return <LoadingPlaceholder label='Searching for covers…' />
  if (results.length === 0) {
    return <Placeholder icon={ImageOffIcon} title='No covers found' message='Check the spelling, or try the title alone.' />
  }
  return (
    <>
      <Text role='status' variant='secondary' color='text_muted'>
        {downloading_url === null ? 'Tap a cover to use it.' : 'Downloading…'}
      </Text>
      <CoverGrid results={results} book={book} width={content_width} downloading_url={downloading_url} on_choose={choose_cover} />
    </>
  )
}

const CoverSearch = ({ book }) => {
  const [text, set_text] = useState(`${book.title} ${book.author}`.trim())
  const [params, set_params] = useState(() => build_params(text))

  const submit_search = () => {
    Keyboard.dismiss()
    set_params(build_params(text))
  }

  return (
    <Page title='Find cover' has_back_button is_wide>
      <View style={styles.search_row}>
        <SearchField
          label='Title and author'
          value={text}
          on_change={set_text}
          onSubmitEditing={submit_search}
          leading={null}
          style={styles.fill}
        />
        <IconButton icon={SearchIcon} size={20} label='Search' variant='primary' on_press={submit_search} />
      </View>
      {params === null
        ? <Placeholder icon={SearchIcon} title='Search for a cover' message='Type a title, an author or both.' />
        : <SearchResults book={book} params={params} />}
    </Page>
  )
}

export const CoverSearchPage = () => {
  const insets = useSafeAreaInsets()
  const is_keyboard_visible = useKeyboardVisible()
  const tokens = useTokens()
  const has_mini_player = useLoadedBook() !== null && !is_keyboard_visible
  // The bottom inset takes the color of whatever is above it.
  const inset_style = { paddingBottom: insets.bottom, backgroundColor: (has_mini_player ? player_theme.tokens : tokens).background }
  return (
    <View style={[styles.fill, inset_style]}>
      <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
        <RouteBook screen={CoverSearch} />
      </SafeAreaInsetsContext>
      {has_mini_player && <MiniPlayer />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search_row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm }
})
