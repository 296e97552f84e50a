import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy'
import { StyleSheet, View } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { Placeholder } from '#app/components/common/placeholder.jsx'

import { Page } from './page.jsx'

/** Replaces the app after a start-up or render failure. */
export const RecoveryScreen = ({ title, message, retry_label, on_retry }) => (
  <View role='main' style={StyleSheet.absoluteFill}>
    <Page title='Flyleaf'>
      <Placeholder icon={LifeBuoyIcon} title={title} message={message}>
        <Button label={retry_label} variant='primary' on_press={on_retry} />
      </Placeholder>
    </Page>
  </View>
)
