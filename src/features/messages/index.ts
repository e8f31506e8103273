export {ConversationFilesScreen} from './screens/ConversationFilesScreen';
export {ConversationScreen} from './screens/ConversationScreen';
export {ThreadScreen} from './screens/ThreadScreen';
export {registerMessageListeners} from './services/messageListeners';
export {MESSAGES_PERSISTENCE, messagesReducer} from './state/messagesSlice';
export {readReceiptsReducer} from './state/readReceiptsSlice';
export {selectCaches} from './state/selectors';
