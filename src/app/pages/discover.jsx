// Discover: one page of suggestions for the selected mood.

import CompassIcon from 'lucide-react-native/icons/compass'
import RefreshIcon from 'lucide-react-native/icons/refresh-cw'
import { useEffect, useMemo, useRef } from 'react'
import { useNavigate } from 'react-router-native'

import { format_date } from '#app/common/format.js'
import { ChoiceChips } from '#app/components/common/choice-chips.jsx'
import { LoadingPlaceholder, Placeholder } from '#app/components/common/placeholder.jsx'
import { Text } from '#app/components/common/text.jsx'
import { HeaderButton } from '#app/components/discover/header-button.jsx'
import { FailureNotice, FailurePlaceholder } from '#app/components/discover/request-failure.jsx'
import { SuggestionList } from '#app/components/discover/suggestion-list.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { get_cache_id, get_current_page, select_mood } from '#app/discover/suggestions.js'
import { useCatalogQuery } from '#app/hooks/use-catalog-query.js'
import { useCommand } from '#app/hooks/use-command.js'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { ROUTES } from '#app/routes.js'
import { MOODS } from '#shared/catalog-api.js'

const MOOD_OPTIONS = MOODS.map((mood) => ({ value: mood, label: mood }))

// The six chips share one row from this width, and otherwise form two rows of three.
const SINGLE_ROW_MIN_WIDTH_PT = 600

const FOOTNOTE = 'Each title opens a free, DRM-free recording in your browser. Download it, then import it from your Shelf. ' +
  'The recordings are public domain in the USA; elsewhere, check your local copyright.'

export const DiscoverPage = () => {
  const navigate = useNavigate()
  const run_command = useCommand()
  const scroll_ref = useRef(null)
  const { content_width } = usePageLayout({ is_wide: true })
  const view = useRecord('discover_view')
  const { mood } = view
  const page = get_current_page({ view, mood })
  const cached_page = useRecord('suggestion_cache', get_cache_id({ mood, page }))
  const params = useMemo(() => ({ mood }), [mood])
  const { error, is_loading, last_params, send_request, retry_request } = useCatalogQuery({ endpoint_name: 'suggestions', params })

  // A refresh ends in a new page or in a notice, and both start at the top.
  const is_refreshing = is_loading && last_params?.is_next_page === true
  useEffect(() => { scroll_ref.current.scrollTo({ y: 0, animated: false }) }, [page, is_refreshing])

  const failure_props = { error, on_retry: retry_request, on_open_settings: () => navigate(ROUTES.settings, { replace: true }) }

  const render_suggestions = () => {
    if (cached_page?.items.length > 0) {
      const cache_message = `Showing suggestions saved on ${format_date(cached_page.fetchedAt)}.`
      return (
        <>
          {error && <FailureNotice {...failure_props} cache_message={cache_message} />}
          <SuggestionList cached_page={cached_page} width={content_width} />
          <Text variant='caption' color='text_muted'>{FOOTNOTE}</Text>
        </>
      )
    }
    if (is_loading || last_params.mood !== mood) return <LoadingPlaceholder label='Finding suggestions…' />
    if (!error) {
      return <Placeholder icon={CompassIcon} title='No suggestions yet' message='There is nothing for this mood. Choose another one.' />
    }
    const offline_message = `You are offline, and no ${mood} suggestions are saved yet. Your own books still play.`
    return <FailurePlaceholder {...failure_props} title='No suggestions to show' offline_message={offline_message} />
  }

  const refresh_page = () => send_request({ mood, is_next_page: cached_page !== null })
  const refresh_button = <HeaderButton label='Refresh' icon={RefreshIcon} is_busy={is_refreshing} on_press={refresh_page} />

  return (
    <Page title='Discover' is_wide scroll_ref={scroll_ref} actions={refresh_button}>
      <ChoiceChips
        label='Mood'
        options={MOOD_OPTIONS}
        value={mood}
        min_width={content_width < SINGLE_ROW_MIN_WIDTH_PT ? content_width / 3.5 : undefined}
        on_change={(next_mood) => run_command(select_mood, { mood: next_mood })}
      />
      {render_suggestions()}
    </Page>
  )
}
