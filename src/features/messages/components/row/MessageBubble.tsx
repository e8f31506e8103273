import {View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {RADIUS, SHADOWS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

import {useAccessibilityActions} from '../../hooks/useAccessibilityActions';
import {isStoredMessage} from '../../services/listRows';
import type {ListEntry} from '../../types';
import {CustomerReplyCard} from '../cards/CustomerReplyCard';
import {EmailAnswerCard} from '../cards/EmailAnswerCard';
import {EscalationCard} from '../cards/EscalationCard';
import {BodySpans} from './BodySpans';

const SQUARED_CORNER_RADIUS = 6;
const EDITED_SUFFIX = ' (edited)';

interface MessageBubbleProps {
  entry: ListEntry;
  isOwn: boolean;
}

export function MessageBubble({entry, isOwn}: MessageBubbleProps) {
  const styles = useStyles();
  const accessibilityProps = useAccessibilityActions(entry, isOwn);
  const isDeleted = isStoredMessage(entry) && entry.deleted;
  const isEdited = isStoredMessage(entry) && entry.editedAt !== null;

  if (!entry.body && !isDeleted) {
    return null;
  }
  if (isDeleted) {
    return (
      <View style={[styles.bubble, isOwn ? styles.own : styles.other, styles.deleted]}>
        <AppText {...accessibilityProps} tone="neutral" style={styles.deletedText}>
          Message deleted
        </AppText>
      </View>
    );
  }
  const email = isStoredMessage(entry) && entry.email;
  const isOnPrimary = isOwn && !entry.escalation && !email;
  const text = (
    <AppText
      {...accessibilityProps}
      aria-label={isEdited ? entry.body + EDITED_SUFFIX : entry.body}
      variant="message"
      style={isOnPrimary && styles.ownText}>
      <BodySpans body={entry.body} mentionIds={entry.mentionIds} isOwn={isOnPrimary} />
      {isEdited && (
        <AppText variant="caption" tone="neutral" style={isOnPrimary && styles.ownText}>
          {EDITED_SUFFIX}
        </AppText>
      )}
    </AppText>
  );

  if (entry.escalation) {
    return <EscalationCard entry={entry}>{text}</EscalationCard>;
  }
  if (email) {
    return email.state === 'received' ? (
      <CustomerReplyCard message={entry} email={email} accessibilityProps={accessibilityProps} />
    ) : (
      <EmailAnswerCard message={entry} state={email.state} address={email.address}>
        {text}
      </EmailAnswerCard>
    );
  }
  return <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>{text}</View>;
}

const useStyles = createStylesHook(({colors}) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADIUS.bubble,
    boxShadow: SHADOWS.card,
  },
  own: {borderBottomRightRadius: SQUARED_CORNER_RADIUS, backgroundColor: colors.primary},
  other: {borderBottomLeftRadius: SQUARED_CORNER_RADIUS, backgroundColor: colors.card},
  deleted: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.page},
  ownText: {color: colors.onPrimary},
  deletedText: {fontStyle: 'italic'},
}));
