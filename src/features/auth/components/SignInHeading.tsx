import Container from 'lucide-react-native/icons/container';
import {View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {RADIUS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useTheme} from '@shared/hooks/useTheme';

export function SignInHeading() {
  const styles = useStyles();
  const {colors} = useTheme();

  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.logo}>
        <Container size={32} color={colors.onPrimary} />
      </View>
      <AppText role="heading" variant="headline">
        {'Your dispatch floor,\nwherever you are.'}
      </AppText>
      <AppText tone="neutral">Sign in to Outgate with your carrier account.</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  heading: {gap: SPACING.md, marginBottom: SPACING.sm},
  logo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.bubble,
    backgroundColor: colors.primary,
  },
}));
