import {StackActions, useNavigation} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Search from 'lucide-react-native/icons/search';
import {StyleSheet, View} from 'react-native';

import type {Conversation} from '@core/api/generated';
import {useCurrentUser} from '@features/auth';
import {AppText} from '@shared/components/AppText';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {SectionedCardList} from '@shared/components/SectionedCardList';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';
import type {RootState} from '@store/types';

import {useChannelActions} from '../hooks/useChannelActions';
import {useOpenDirectMessage} from '../hooks/useOpenDirectMessage';
import {canManageChannel} from '../services/channelRules';
import {selectMembers} from '../state/directorySlice';
import {selectPeerId} from '../state/labelSelectors';
import {selectUserId} from '../state/selectors';
import {ChannelSettingsCard} from './ChannelSettingsCard';
import {MemberRow} from './MemberRow';
import {MembersHeading} from './MembersHeading';

const READ_ONLY_HINTS = {
  channel: 'The channel’s creator, or an admin who is a member, can add and remove people.',
  dm: 'To include someone else, start a new message.',
};

/** The user is first, then the others by name, then any ids that the directory lacks. */
const selectMemberItems = createSelector(
  [selectUserId, selectMembers, (_state: RootState, memberIds: string[]) => memberIds],
  (userId, directoryMembers, memberIds) => {
    const includedIds = new Set(memberIds);
    const orderedIds = new Set([userId, ...directoryMembers.map(({id}) => id), ...memberIds]);
    return [...orderedIds].filter(id => includedIds.has(id)).map(id => ({id}));
  },
);

interface MemberListProps {
  conversation: Conversation;
  onRefresh: () => unknown;
}

export function MemberList({conversation, onRefresh}: MemberListProps) {
  const navigation = useNavigation();
  const {id: conversationId, kind, memberIds, createdBy} = conversation;
  const items = useAppSelector(state => selectMemberItems(state, memberIds));
  const isOneToOne = useAppSelector(state => selectPeerId(state, conversation) !== undefined);
  const canManage = canManageChannel(useCurrentUser(), conversation);
  const {addMembers, removeMember} = useChannelActions(conversation);
  const {openDirectMessage} = useOpenDirectMessage();

  return (
    <SectionedCardList
      items={items}
      renderRow={({id}) => (
        <MemberRow
          memberId={id}
          isCreator={kind === 'channel' && id === createdBy}
          onMessage={isOneToOne ? undefined : () => openDirectMessage([id])}
          onRemove={canManage ? name => removeMember(id, name) : undefined}
        />
      )}
      ListHeaderComponent={
        <>
          <View style={styles.settings}>
            {kind === 'channel' && <ChannelSettingsCard channel={conversation} />}
            <RowGroup>
              <ListRow
                title="Search this conversation"
                maxLines={2}
                leading={<IconTile icon={Search} />}
                hasChevron
                onPress={() =>
                  navigation.dispatch(StackActions.replace('ConversationSearch', {conversationId}))
                }
              />
              <ListRow
                title="Files"
                leading={<IconTile icon={Paperclip} />}
                hasChevron
                onPress={() => navigation.navigate('ConversationFiles', {conversationId})}
              />
            </RowGroup>
          </View>
          <MembersHeading
            memberIds={memberIds}
            isInList
            onAdd={canManage ? addMembers : undefined}
          />
        </>
      }
      ListFooterComponent={
        canManage ? null : (
          <AppText variant="caption" tone="neutral" style={styles.hint}>
            {READ_ONLY_HINTS[kind]}
          </AppText>
        )
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  settings: {gap: SPACING.md, paddingTop: SPACING.lg},
  hint: {paddingTop: SPACING.md, paddingHorizontal: SPACING.xs},
});
