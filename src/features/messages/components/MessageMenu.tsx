import {Pressable, View} from 'react-native';

import {useCurrentUser} from '@features/auth';
import {AppText} from '@shared/components/AppText';
import {OptionMenu} from '@shared/components/OptionMenu';
import {MIN_TOUCH_TARGET, OPACITY, RADIUS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import type {CloseSheet} from '@shared/types/overlays';

import {useMessageActions} from '../hooks/useMessageActions';
import {isStoredMessage} from '../services/listRows';
import {canReact, listMenuOptions} from '../services/menuOptions';
import {hasReacted, REACTION_KINDS, REACTIONS} from '../services/reactions';
import type {ListEntry} from '../types';

interface MessageMenuProps {
  entry: ListEntry;
  onClose: () => void;
}

export function MessageMenu({entry, onClose}: MessageMenuProps) {
  const styles = useStyles();
  const actions = useMessageActions();
  const userId = useCurrentUser().id;
  const isOwn = !isStoredMessage(entry) || entry.authorId === userId;

  const renderReactions = (closeSheet: CloseSheet) =>
    canReact(entry, actions) && (
      <View style={styles.reactions}>
        {REACTION_KINDS.map(kind => (
          <Pressable
            key={kind}
            role="checkbox"
            aria-label={REACTIONS[kind].label}
            aria-checked={hasReacted(entry, userId, kind)}
            onPress={() => {
              actions.toggleReaction(entry, kind);
              closeSheet();
            }}
            style={({pressed}) => [
              styles.reaction,
              hasReacted(entry, userId, kind) && styles.selected,
              pressed && styles.pressed,
            ]}>
            <AppText allowFontScaling={false} style={styles.emoji}>
              {REACTIONS[kind].emoji}
            </AppText>
          </Pressable>
        ))}
      </View>
    );

  return (
    <OptionMenu
      options={listMenuOptions(entry, isOwn, actions)}
      renderHeader={renderReactions}
      onClose={onClose}
    />
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  reactions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  reaction: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.page,
  },
  selected: {borderWidth: 1.5, borderColor: colors.primary, backgroundColor: tones.info.background},
  pressed: {opacity: OPACITY.pressed},
  emoji: {fontSize: 22, lineHeight: 28},
}));
