import {useNavigation} from '@react-navigation/native';
import Container from 'lucide-react-native/icons/container';
import {Pressable, View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {MIN_TOUCH_TARGET, OPACITY, RADIUS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useTheme} from '@shared/hooks/useTheme';

import {useLoad} from '../hooks/useLoad';
import {LOAD_STATUS_PILLS} from './LoadStatusPills';

interface LoadLinkProps {
  loadId: string;
}

/** The load to which a message links, with its current status. */
export function LoadLink({loadId}: LoadLinkProps) {
  const styles = useStyles();
  const {tones} = useTheme();
  const navigation = useNavigation();
  const load = useLoad(loadId);
  const status = load && LOAD_STATUS_PILLS[load.status];

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('LoadDetail', {loadId})}
      style={({pressed}) => [styles.touchTarget, pressed && styles.pressed]}>
      <View style={styles.pill}>
        <Container size={14} color={tones.info.foreground} />
        <AppText variant="captionStrong" tone="info" numberOfLines={1} style={styles.reference}>
          {load?.reference ?? 'Linked load'}
        </AppText>
        {status && (
          <AppText variant="caption" tone={load.status === 'stuck' ? 'danger' : 'neutral'}>
            {status.label}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  touchTarget: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
  },
  pressed: {opacity: OPACITY.pressed},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  reference: {flexShrink: 1},
}));
