import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {createTransform} from 'redux-persist';

import type {ApiError} from '@core/api/ApiError';
import type {Operator, OperatorDomain, Role, User} from '@core/api/generated';
import {signedOut} from '@features/auth';
import {takeWithinSize} from '@shared/utils/persistedSize';
import type {PersistOptions} from '@store/persistSlice';
import type {RootState} from '@store/types';

interface MemberFields {
  id: string;
  name: string;
  isActive: boolean;
}

export type UserMember = MemberFields & {kind: 'user'; role: Role};
export type OperatorMember = MemberFields &
  Pick<Operator, 'domain' | 'introduction' | 'exampleRequests' | 'loadRequests'> & {
    kind: 'operator';
    /** Whether the operator accepts requests from the current user's role. */
    isAvailable: boolean;
  };
/** Anyone who can write a message or belong to a conversation. */
export type Member = UserMember | OperatorMember;

interface DirectoryState {
  membersById: Record<string, Member>;
  error: ApiError | null;
}

const initialState: DirectoryState = {membersById: {}, error: null};

const UNKNOWN_MEMBER_NAME = 'Teammate';
const OPERATOR_ORDER: OperatorDomain[] = ['command', 'billing', 'payables', 'collections'];
const NAME_COLLATOR = new Intl.Collator('en-US');

function indexMembers(members: Member[]): Record<string, Member> {
  return Object.fromEntries(members.map(member => [member.id, member]));
}

/** Inactive members are the first to be left out of a full storage entry. */
function encodeMembers(membersById: Record<string, Member>): Member[] {
  return takeWithinSize(
    Object.values(membersById).sort(
      (first, second) => Number(second.isActive) - Number(first.isActive),
    ),
  );
}

export const DIRECTORY_PERSISTENCE: PersistOptions<DirectoryState> = {
  key: 'directory',
  version: 1,
  whitelist: ['membersById'],
  transforms: [createTransform(encodeMembers, indexMembers, {whitelist: ['membersById']})],
};

function convertUser({id, displayName, active, role}: User): UserMember {
  return {kind: 'user', id, name: displayName, isActive: active, role};
}

function convertOperator({enabled, available, ...fields}: Operator): OperatorMember {
  return {...fields, kind: 'operator', isActive: enabled, isAvailable: available};
}

const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    directoryReceived(state, {payload}: PayloadAction<{users: User[]; operators: Operator[]}>) {
      const membersById = indexMembers([
        ...payload.operators.map(convertOperator),
        ...payload.users.map(convertUser),
      ]);
      // Unchanged members keep their identity, so that a refetch renders no row.
      state.membersById = copyWithStructuralSharing(state.membersById, membersById);
      state.error = null;
    },
    directoryFetchFailed(state, action: PayloadAction<ApiError>) {
      state.error = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectDirectoryError: state => state.error,
    selectMembersById: state => state.membersById,
    selectMember: (state, memberId: string): Member | undefined => state.membersById[memberId],
  },
});

export const directoryReducer = directorySlice.reducer;

export const {directoryFetchFailed, directoryReceived} = directorySlice.actions;

export const {selectDirectoryError, selectMember, selectMembersById} = directorySlice.selectors;

export function selectMemberName(state: RootState, memberId: string): string {
  return selectMember(state, memberId)?.name ?? UNKNOWN_MEMBER_NAME;
}

/** Ordered by name. */
export const selectMembers = createSelector([selectMembersById], membersById =>
  Object.values(membersById).sort((first, second) =>
    NAME_COLLATOR.compare(first.name, second.name),
  ),
);

/** A loaded directory contains at least the current user. */
export function selectIsDirectoryLoaded(state: RootState): boolean {
  return selectMembers(state).length > 0;
}

export const selectActiveUsers = createSelector([selectMembers], members =>
  members.filter(member => member.kind === 'user').filter(user => user.isActive),
);

export const selectEnabledOperators = createSelector([selectMembers], members =>
  members
    .filter(member => member.kind === 'operator')
    .filter(operator => operator.isActive)
    .sort(
      (first, second) =>
        OPERATOR_ORDER.indexOf(first.domain) - OPERATOR_ORDER.indexOf(second.domain),
    ),
);

/** The operators that screens offer to the current user. */
export const selectAvailableOperators = createSelector([selectEnabledOperators], operators =>
  operators.filter(operator => operator.isAvailable),
);
