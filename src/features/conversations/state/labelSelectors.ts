import type {Conversation} from '@core/api/generated';
import {formatCount} from '@shared/utils/numbers';
import type {RootState} from '@store/types';

import {describeMember, getFirstName} from '../services/memberLabels';
import {selectMember, selectMemberName, type OperatorMember} from './directorySlice';
import {selectUserId} from './selectors';

function selectOtherMemberIds(state: RootState, conversation: Conversation): string[] {
  return conversation.memberIds.filter(memberId => memberId !== selectUserId(state));
}

/** Returns the other participant's id if `conversation` is a one-to-one DM. */
export function selectPeerId(state: RootState, conversation: Conversation): string | undefined {
  const isOneToOne = conversation.kind === 'dm' && conversation.memberIds.length === 2;
  return isOneToOne ? selectOtherMemberIds(state, conversation)[0] : undefined;
}

/** Returns the operator if `conversation` is a one-to-one DM with one. */
export function selectPeerOperator(
  state: RootState,
  conversation: Conversation | undefined,
): OperatorMember | undefined {
  const peerId = conversation && selectPeerId(state, conversation);
  const peer = peerId ? selectMember(state, peerId) : undefined;
  return peer?.kind === 'operator' ? peer : undefined;
}

export function selectConversationTitle(state: RootState, conversation: Conversation): string {
  if (conversation.kind === 'channel') {
    return conversation.name ?? '';
  }
  const names = selectOtherMemberIds(state, conversation).map(id => selectMemberName(state, id));
  return names.length === 1 ? names[0] : names.map(getFirstName).sort().join(', ');
}

export function selectConversationSubtitle(state: RootState, conversation: Conversation): string {
  const peerId = selectPeerId(state, conversation);
  const peer = peerId && selectMember(state, peerId);
  if (peer) {
    return describeMember(peer);
  }
  const memberCountText = formatCount(conversation.memberIds.length, 'member');
  return conversation.archived ? `Archived · ${memberCountText}` : memberCountText;
}

export function selectPreviewText(state: RootState, conversation: Conversation): string {
  const {lastMessage} = conversation;
  if (!lastMessage) {
    return 'No messages yet';
  }
  const content = lastMessage.body || lastMessage.fileName || 'Message deleted';
  if (lastMessage.authorId === selectUserId(state)) {
    return `You: ${content}`;
  }
  if (lastMessage.authorKind === 'customer') {
    return `Customer: ${content}`;
  }
  const author = selectMember(state, lastMessage.authorId);
  const isAuthorShown = author && !selectPeerId(state, conversation);
  return isAuthorShown ? `${getFirstName(author.name)}: ${content}` : content;
}
