import CheckCheck from 'lucide-react-native/icons/check-check';
import {StyleSheet, View} from 'react-native';

import type {Message} from '@core/api/generated';
import {selectConversation} from '@features/conversations';
import {AppText} from '@shared/components/AppText';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {formatClockTime} from '@shared/utils/time';

import {selectSeenCount} from '../../state/readReceiptsSlice';
import {StatusLabel} from './StatusLabel';

interface SentStatusProps {
  message: Message;
  showsReceipt: boolean;
}

export function SentStatus({message, showsReceipt}: SentStatusProps) {
  const seenCount = useAppSelector(state => (showsReceipt ? selectSeenCount(state, message) : 0));
  const isOneToOne = useAppSelector(state => {
    const conversation = selectConversation(state, message.conversationId);
    return conversation?.kind === 'dm' && conversation.memberIds.length === 2;
  });

  return (
    <View style={styles.row}>
      <AppText variant="caption" tone="neutral">
        {formatClockTime(message.createdAt)}
      </AppText>
      {seenCount > 0 && (
        <StatusLabel icon={CheckCheck} label={isOneToOne ? 'Seen' : `Seen by ${seenCount}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 6},
});
