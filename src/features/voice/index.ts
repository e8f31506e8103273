export {VoiceScreen} from './screens/VoiceScreen';
export {registerVoiceListeners} from './services/voiceListeners';
export {voiceReducer} from './state/voiceSlice';
