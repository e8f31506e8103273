import {AppRegistry} from 'react-native';

import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {createPreviewServices} from './createPreviewServices';

const services = createPreviewServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
