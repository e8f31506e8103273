import {View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {RADIUS, SHADOWS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

import {useAccessibilityActions} from '../../hooks/useAccessibilityActions';
import {isStoredMessage} from '../../services/listRows';
import type {ListEntry} from '../../types';
import {BodySpans} from './BodySpans';

const SQUARED_CORNER_RADIUS = 6;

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
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other, isDeleted && styles.deleted]}>
      {isDeleted ? (
        <AppText {...accessibilityProps} tone="neutral" style={styles.deletedText}>
          Message deleted
        </AppText>
      ) : (
        <AppText {...accessibilityProps} variant="message" style={isOwn && styles.ownText}>
          <BodySpans body={entry.body} mentionIds={entry.mentionIds} isOwn={isOwn} />
          {isEdited && (
            <AppText variant="caption" tone="neutral" style={isOwn && styles.ownText}>
              {' (edited)'}
            </AppText>
          )}
        </AppText>
      )}
    </View>
  );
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
