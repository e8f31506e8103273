import {StyleSheet, View} from 'react-native';

import type {Message} from '@core/api/generated';
import {formatCount} from '@shared/utils/numbers';
import {formatClockTime, formatDate, getDayOffset} from '@shared/utils/time';

import {useMessageActions} from '../../hooks/useMessageActions';
import {REACTION_KINDS} from '../../services/reactions';
import {InlineAction} from './InlineAction';
import {ReactionChip} from './ReactionChip';

interface MessageFooterProps {
  message: Message;
}

function describeLastReply(time: string): string {
  return `last ${getDayOffset(time) === 0 ? formatClockTime(time) : formatDate(time)}`;
}

/** A message's reactions and reply count. */
export function MessageFooter({message}: MessageFooterProps) {
  const {isInThread, openThread} = useMessageActions();
  const kinds = REACTION_KINDS.filter(kind =>
    message.reactions.some(reaction => reaction.kind === kind),
  );
  const showsReplies = message.replyCount > 0 && !isInThread;

  if (kinds.length === 0 && !showsReplies) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {kinds.map(kind => (
        <ReactionChip key={kind} message={message} kind={kind} />
      ))}
      {showsReplies && (
        <InlineAction
          label={formatCount(message.replyCount, 'reply', 'replies')}
          detail={message.lastReplyAt ? describeLastReply(message.lastReplyAt) : undefined}
          onPress={() => openThread(message)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
});
