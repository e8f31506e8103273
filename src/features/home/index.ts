export {HomeScreen} from './screens/HomeScreen';
export {registerHomeListeners} from './services/homeSync';
export {HOME_PERSISTENCE, homeReducer} from './state/homeSlice';
