import {memo} from 'react';
import {View} from 'react-native';

import {SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

import {isStoredMessage, type MessageRowData} from '../../services/listRows';
import {MessageActionCard} from '../operatorReplies/MessageActionCard';
import {PendingAnswer} from '../operatorReplies/PendingAnswer';
import {AuthorAvatar} from './AuthorAvatar';
import {AuthorLine} from './AuthorLine';
import {DayDivider, RepliesDivider, UnreadDivider} from './Dividers';
import {MessageAttachments} from './MessageAttachments';
import {MessageBubble} from './MessageBubble';
import {MessageFooter} from './MessageFooter';
import {MessageGestures} from './MessageGestures';
import {SentStatus} from './SentStatus';
import {UnsentStatus} from './UnsentStatus';

export const AVATAR_SIZE = 32;

interface MessageRowProps extends MessageRowData {
  isHighlighted: boolean;
}

function MessageRowContent({
  entry,
  isOwn,
  startsDay,
  startsGroup,
  endsGroup,
  isFirstUnread,
  isThreadParent,
  showsReceipt,
  isHighlighted,
}: MessageRowProps) {
  const styles = useStyles();
  const isStored = isStoredMessage(entry);
  const hasActionCard = isStored && entry.operatorActions.length > 0;
  const showsAuthor = isStored && !isOwn && (startsGroup || isHighlighted);

  return (
    <View testID="message-row">
      {startsDay && <DayDivider time={entry.createdAt} />}
      {isFirstUnread && <UnreadDivider />}
      <MessageGestures entry={entry} isOwn={isOwn}>
        <View
          testID={isHighlighted ? 'highlighted-message' : undefined}
          style={[
            styles.row,
            startsGroup && styles.groupStart,
            isHighlighted && (hasActionCard ? styles.highlightedEdge : styles.highlighted),
          ]}>
          <View style={styles.avatar}>
            {showsAuthor && <AuthorAvatar message={entry} size={AVATAR_SIZE} />}
          </View>
          <View style={[styles.content, isOwn ? styles.ownContent : styles.otherContent]}>
            {showsAuthor && <AuthorLine message={entry} />}
            <MessageBubble entry={entry} isOwn={isOwn} />
            {isStored &&
              entry.operatorActions.map(action => (
                <MessageActionCard key={action.id} action={action} replyBody={entry.body} />
              ))}
            <MessageAttachments entry={entry} isOwn={isOwn} />
            {isStored ? <MessageFooter message={entry} /> : <UnsentStatus item={entry} />}
            {isStored && isOwn && (endsGroup || showsReceipt || isHighlighted) && (
              <SentStatus message={entry} showsReceipt={showsReceipt} />
            )}
          </View>
        </View>
      </MessageGestures>
      {isStored && isThreadParent && <RepliesDivider replyCount={entry.replyCount} />}
      {isStored &&
        entry.pendingOperatorIds.map(id => (
          <PendingAnswer
            key={id}
            request={entry}
            operatorId={id}
            isOwn={isOwn}
            avatarSize={AVATAR_SIZE}
          />
        ))}
    </View>
  );
}

export const MessageRow = memo(MessageRowContent);

const useStyles = createStylesHook(({tones}) => ({
  row: {flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 2},
  groupStart: {marginTop: SPACING.sm},
  highlighted: {paddingVertical: SPACING.sm, backgroundColor: tones.warning.background},
  // The highlight's fill equals the color of an approval card's header.
  highlightedEdge: {
    paddingLeft: SPACING.md,
    borderLeftWidth: SPACING.xs,
    borderColor: tones.operator.foreground,
  },
  avatar: {width: AVATAR_SIZE},
  content: {flex: 1, gap: SPACING.xs},
  ownContent: {alignItems: 'flex-end', paddingLeft: SPACING.lg},
  otherContent: {alignItems: 'flex-start', paddingRight: SPACING.lg},
}));
