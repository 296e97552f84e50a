// The native entry point. The polyfills must load before any other module.

import '#native/polyfills.js'

import { AppRegistry } from 'react-native'

import { create_app } from '#app/create-app.jsx'
import { create_native_services } from '#native/create-services.js'

import app_config from './app.json'

const { Root, start_app } = create_app({ services: create_native_services(), config: { server_url: app_config.serverUrl || null } })

// Android can restart its playback service without a screen. `Root` retries a failed start and reports it.
start_app().catch(() => {})

AppRegistry.registerComponent(app_config.name, () => Root)
