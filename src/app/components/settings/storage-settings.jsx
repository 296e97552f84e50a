import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import { useNavigate } from 'react-router-native'

import { format_bytes, format_count } from '#app/common/format.js'
import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { useRecords } from '#app/hooks/use-storage.js'
import { summarize_storage } from '#app/library/storage-usage.js'
import { ROUTES } from '#app/routes.js'

export const StorageSettings = () => {
  const navigate = useNavigate()
  const { audio_books, total_bytes } = summarize_storage(useRecords('books'))
  return (
    <Section label='Storage'>
      <ListRow
        title='Storage used'
        description={`Audio of ${format_count(audio_books.length, 'book')}`}
        value={format_bytes(total_bytes)}
        trailing={<Icon icon={ChevronRightIcon} size={20} color='text_muted' />}
        on_press={() => navigate(ROUTES.storage)}
      />
    </Section>
  )
}
