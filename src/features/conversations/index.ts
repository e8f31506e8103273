export {ChannelIcon, ConversationIcon} from './components/ConversationIcon';
export {ConversationRow} from './components/ConversationRow';
export {MemberAvatar, OPERATOR_ICONS} from './components/MemberAvatar';
export {useConversation} from './hooks/useConversation';
export {StuckLoadIdsContext} from './hooks/useIsLoadStuck';
export {useJoinChannel} from './hooks/useJoinChannel';
export {getOrCreateDirectMessage, useOpenDirectMessage} from './hooks/useOpenDirectMessage';
export {useRequestQuery} from './hooks/useSearchQuery';
export {BrowseChannelsScreen} from './screens/BrowseChannelsScreen';
export {ConversationsScreen} from './screens/ConversationsScreen';
export {MembersScreen} from './screens/MembersScreen';
export {NewChannelScreen} from './screens/NewChannelScreen';
export {NewDirectMessageScreen} from './screens/NewDirectMessageScreen';
export {NotificationSettingsScreen} from './screens/NotificationSettingsScreen';
export {registerConversationListeners} from './services/conversationListeners';
export {syncConversations} from './services/conversationSync';
export {describeMember, getFirstName} from './services/memberLabels';
export {markConversationRead} from './services/readPositions';
export {CONVERSATIONS_PERSISTENCE} from './state/conversationsPersistence';
export {conversationsReducer} from './state/conversationsSlice';
export {
  DIRECTORY_PERSISTENCE,
  directoryReducer,
  selectActiveUsers,
  selectAvailableOperators,
  selectEnabledOperators,
  selectMember,
  selectMemberName,
  selectMembersById,
  type Member,
  type OperatorMember,
} from './state/directorySlice';
export {
  selectConversationSubtitle,
  selectConversationTitle,
  selectPeerId,
  selectPeerOperator,
  selectPreviewText,
} from './state/labelSelectors';
export {
  isLoadChannel,
  selectConversation,
  selectIsOnlyReader,
  selectJoinedConversations,
  selectLoadChannel,
  selectUnreadConversationCount,
  selectUnreadConversations,
} from './state/selectors';
