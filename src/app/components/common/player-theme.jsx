import { ThemeProvider } from 'react-native-paper'

import { player_theme } from '#app/styles/themes.js'

/** Renders `children` on the amber display that everything live uses. */
export const PlayerTheme = ({ children }) => <ThemeProvider theme={player_theme}>{children}</ThemeProvider>
