import {combineReducers} from '@reduxjs/toolkit';

import {api} from '@core/api/generated';
import type {KeyValueStorage} from '@core/device/KeyValueStorage';
import {connectionSlice} from '@core/realtime/connectionSlice';
import {
  ALERTS_PERSISTENCE,
  alertsReducer,
  THREADS_PERSISTENCE,
  threadsReducer,
} from '@features/alerts';
import {AUTH_PERSISTENCE, authReducer} from '@features/auth';
import {
  CONVERSATIONS_PERSISTENCE,
  conversationsReducer,
  DIRECTORY_PERSISTENCE,
  directoryReducer,
} from '@features/conversations';
import {OPENED_FILES_PERSISTENCE, openedFilesReducer} from '@features/files';
import {HOME_PERSISTENCE, homeReducer} from '@features/home';
import {
  LOAD_DETAILS_PERSISTENCE,
  loadDetailsReducer,
  LOADS_PERSISTENCE,
  loadsReducer,
} from '@features/loads';
import {MESSAGES_PERSISTENCE, messagesReducer, readReceiptsReducer} from '@features/messages';
import {APPROVALS_PERSISTENCE, approvalsReducer} from '@features/operators';
import {
  DRAFTS_PERSISTENCE,
  draftsReducer,
  OUTBOX_PERSISTENCE,
  outboxReducer,
} from '@features/outbox';
import {RECENT_SEARCHES_PERSISTENCE, recentSearchesReducer} from '@features/search';
import {SETTINGS_PERSISTENCE, settingsReducer} from '@features/settings';
import {voiceReducer} from '@features/voice';

import {persistSlice} from './persistSlice';

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    alerts: persistSlice(storage, alertsReducer, ALERTS_PERSISTENCE),
    api: api.reducer,
    approvals: persistSlice(storage, approvalsReducer, APPROVALS_PERSISTENCE),
    auth: persistSlice(storage, authReducer, AUTH_PERSISTENCE),
    connection: connectionSlice.reducer,
    conversations: persistSlice(storage, conversationsReducer, CONVERSATIONS_PERSISTENCE),
    directory: persistSlice(storage, directoryReducer, DIRECTORY_PERSISTENCE),
    drafts: persistSlice(storage, draftsReducer, DRAFTS_PERSISTENCE),
    home: persistSlice(storage, homeReducer, HOME_PERSISTENCE),
    loadDetails: persistSlice(storage, loadDetailsReducer, LOAD_DETAILS_PERSISTENCE),
    loads: persistSlice(storage, loadsReducer, LOADS_PERSISTENCE),
    messages: persistSlice(storage, messagesReducer, MESSAGES_PERSISTENCE),
    openedFiles: persistSlice(storage, openedFilesReducer, OPENED_FILES_PERSISTENCE),
    outbox: persistSlice(storage, outboxReducer, OUTBOX_PERSISTENCE),
    readReceipts: readReceiptsReducer,
    recentSearches: persistSlice(storage, recentSearchesReducer, RECENT_SEARCHES_PERSISTENCE),
    settings: persistSlice(storage, settingsReducer, SETTINGS_PERSISTENCE),
    threads: persistSlice(storage, threadsReducer, THREADS_PERSISTENCE),
    voice: voiceReducer,
  });
}
