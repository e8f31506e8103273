import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {RowPressable} from '@shared/components/RowPressable';
import {COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useTheme} from '@shared/hooks/useTheme';

import {useLoad} from '../hooks/useLoad';
import {describeLoad} from '../services/loadLabels';
import {LoadStatusPills} from './LoadStatusPills';

interface LoadStatusBarProps {
  loadId: string;
}

/** Shows a channel's load under its header, and opens the load's detail. */
export function LoadStatusBar({loadId}: LoadStatusBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const load = useLoad(loadId);

  if (!load) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <RowPressable
        role="button"
        accessibilityHint="Opens the load"
        onPress={() => navigation.navigate('LoadDetail', {loadId})}>
        <View style={styles.row}>
          <LoadStatusPills load={load} isCompact />
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.description}>
            {describeLoad(load)}
          </AppText>
          <ChevronRight size={18} color={colors.secondaryText} />
        </View>
      </RowPressable>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card},
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  description: {flex: 1},
}));
