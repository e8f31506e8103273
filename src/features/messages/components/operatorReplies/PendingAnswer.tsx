import {StyleSheet, View} from 'react-native';

import type {Message} from '@core/api/generated';
import {
  MemberAvatar,
  selectConversation,
  selectMemberName,
  selectPeerOperator,
} from '@features/conversations';
import {OperatorWorkingIndicator} from '@features/operators';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {useMessageActions} from '../../hooks/useMessageActions';

interface PendingAnswerProps {
  request: Message;
  operatorId: string;
  isOwn: boolean;
  avatarSize: number;
}

/** Occupies the position of an answer that will arrive in this list, or links to its thread. */
export function PendingAnswer({request, operatorId, isOwn, avatarSize}: PendingAnswerProps) {
  const {isInThread, openThread} = useMessageActions();
  const operatorName = useAppSelector(state => selectMemberName(state, operatorId));
  const peerOperator = useAppSelector(state =>
    selectPeerOperator(state, selectConversation(state, request.conversationId)),
  );
  const arrivesInList = isInThread || peerOperator !== undefined;

  return (
    <View style={[styles.row, isOwn && !arrivesInList && styles.ownRow]}>
      <View style={{width: avatarSize}}>
        {arrivesInList && <MemberAvatar memberId={operatorId} size={avatarSize} />}
      </View>
      <OperatorWorkingIndicator
        operatorName={operatorName}
        requestedAt={request.createdAt}
        onPress={arrivesInList ? undefined : () => openThread(request)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  ownRow: {justifyContent: 'flex-end'},
});
