export {ConversationSearchScreen} from './screens/ConversationSearchScreen';
export {SearchScreen} from './screens/SearchScreen';
export {RECENT_SEARCHES_PERSISTENCE, recentSearchesReducer} from './state/recentSearchesSlice';
