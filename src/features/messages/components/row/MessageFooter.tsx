import {StyleSheet, View} from 'react-native';

import type {Message} from '@core/api/generated';

import {useMessageActions} from '../../hooks/useMessageActions';
import {REACTION_KINDS} from '../../services/reactions';
import {ReactionChip} from './ReactionChip';
import {ThreadLink} from './ThreadLink';

interface MessageFooterProps {
  message: Message;
}

/** A message's reactions and reply count. */
export function MessageFooter({message}: MessageFooterProps) {
  const {isInThread} = useMessageActions();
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
      {showsReplies && <ThreadLink message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
});
