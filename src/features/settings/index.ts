export {ThemeProvider} from './components/ThemeProvider';
export {ProfileScreen} from './screens/ProfileScreen';
export {SettingsScreen} from './screens/SettingsScreen';
export {SETTINGS_PERSISTENCE, settingsReducer} from './state/settingsSlice';
