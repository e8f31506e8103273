import {Pressable} from 'react-native';

import type {Message, ReactionKind} from '@core/api/generated';
import {useCurrentUser} from '@features/auth';
import {AppText} from '@shared/components/AppText';
import {MIN_TOUCH_TARGET, OPACITY, RADIUS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

import {useMessageActions} from '../../hooks/useMessageActions';
import {hasReacted, REACTIONS} from '../../services/reactions';

const HIT_SLOP = {top: SPACING.sm, bottom: SPACING.sm};

interface ReactionChipProps {
  message: Message;
  kind: ReactionKind;
}

export function ReactionChip({message, kind}: ReactionChipProps) {
  const styles = useStyles();
  const {isReadOnly, toggleReaction} = useMessageActions();
  const isSelected = hasReacted(message, useCurrentUser().id, kind);
  const count = message.reactions.filter(reaction => reaction.kind === kind).length;

  return (
    <Pressable
      role="checkbox"
      aria-label={`${REACTIONS[kind].label}, ${count}`}
      aria-checked={isSelected}
      disabled={isReadOnly}
      hitSlop={HIT_SLOP}
      onPress={() => toggleReaction(message, kind)}
      style={({pressed}) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}>
      <AppText
        variant="captionStrong"
        tone={isSelected ? 'info' : undefined}>{`${REACTIONS[kind].emoji} ${count}`}</AppText>
    </Pressable>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  chip: {
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: tones.info.background},
  pressed: {opacity: OPACITY.pressed},
}));
