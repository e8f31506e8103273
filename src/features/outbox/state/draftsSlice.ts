import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {createTransform} from 'redux-persist';

import {sessionStarted, signedOut} from '@features/auth';
import {getPersistedSize, MAX_PERSISTED_BYTES} from '@shared/utils/persistedSize';
import type {PersistOptions} from '@store/persistSlice';

import type {Destination, Draft} from '../types';
import {getDestinationKey, getTargetKey, loadChannelResolved} from './destinations';

type DraftsByKey = Record<string, Draft>;

interface DraftsState {
  ownerId: string | null;
  draftsByKey: DraftsByKey;
  /** A file picker that opened before a load's channel was resolved still targets the load. */
  channelIdsByLoadKey: Record<string, string | undefined>;
}

export const EMPTY_DRAFT: Draft = {text: '', mentions: []};

const initialState: DraftsState = {ownerId: null, draftsByKey: {}, channelIdsByLoadKey: {}};

function getDraftKey(state: DraftsState, destination: Destination): string {
  const key = getDestinationKey(destination);
  return state.channelIdsByLoadKey[key] ?? key;
}

/** Keeps the newest drafts that fit in one storage entry. */
function limitDrafts(draftsByKey: DraftsByKey): DraftsByKey {
  const keptEntries: [string, Draft][] = [];
  let remainingBytes = MAX_PERSISTED_BYTES;
  for (const [key, draft] of Object.entries(draftsByKey).reverse()) {
    if (getPersistedSize(draft) <= remainingBytes) {
      remainingBytes -= getPersistedSize(draft);
      keptEntries.unshift([key, draft]);
    }
  }
  return Object.fromEntries(keptEntries);
}

export const DRAFTS_PERSISTENCE: PersistOptions<DraftsState> = {
  key: 'drafts',
  version: 1,
  whitelist: ['ownerId', 'draftsByKey'],
  transforms: [createTransform(limitDrafts, null, {whitelist: ['draftsByKey']})],
};

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, {payload}: PayloadAction<{destination: Destination; draft: Draft}>) {
      const key = getDraftKey(state, payload.destination);
      const {text, loadId, attachments} = payload.draft;
      if (text || loadId || attachments?.length) {
        state.draftsByKey[key] = payload.draft;
      } else {
        delete state.draftsByKey[key];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(loadChannelResolved, (state, {payload: {loadId, conversationId}}) => {
        const {draftsByKey, channelIdsByLoadKey} = state;
        const loadKey = getTargetKey({loadId});
        channelIdsByLoadKey[loadKey] = conversationId;
        if (draftsByKey[loadKey]) {
          const drafts = [draftsByKey[conversationId], draftsByKey[loadKey]].filter(Boolean);
          draftsByKey[conversationId] = {
            text: drafts
              .map(draft => draft.text)
              .filter(Boolean)
              .join('\n'),
            mentions: drafts.flatMap(draft => draft.mentions),
            loadId: drafts.find(draft => draft.loadId)?.loadId,
            attachments: drafts.flatMap(draft => draft.attachments ?? []),
          };
          delete draftsByKey[loadKey];
        }
      })
      .addCase(sessionStarted, (state, {payload: {user}}) =>
        state.ownerId === user.id ? state : {...initialState, ownerId: user.id},
      )
      .addCase(signedOut, (state, {payload}) =>
        payload.reason === 'unauthorized' ? state : initialState,
      ),
  selectors: {
    selectDraft: (state, destination: Destination): Draft =>
      state.draftsByKey[getDraftKey(state, destination)] ?? EMPTY_DRAFT,
    selectDraftsByKey: state => state.draftsByKey,
    /** A draft that has only files is represented by its first file's name. */
    selectDraftText(state, conversationId: string): string {
      const {text, attachments} = state.draftsByKey[conversationId] ?? EMPTY_DRAFT;
      return text.trim() || (attachments?.[0]?.name ?? '');
    },
  },
});

export const draftsReducer = draftsSlice.reducer;

export const {draftChanged} = draftsSlice.actions;

export const {selectDraft, selectDraftsByKey, selectDraftText} = draftsSlice.selectors;
