import './src/core/native/configureExpoEnvironment';

import {AppRegistry} from 'react-native';

import {name as appName, version as appVersion} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/core/native/createNativeServices';

// metro.config.js validates OUTGATE_SERVER_URL, and Babel inlines it.
const services = createNativeServices({serverUrl: process.env.OUTGATE_SERVER_URL, appVersion});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
