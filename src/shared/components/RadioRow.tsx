import {View} from 'react-native';

import {RADIUS} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {ListRowContent, type ListRowContentProps} from './ListRowContent';
import {RowPressable} from './RowPressable';

interface RadioRowProps extends Omit<ListRowContentProps, 'trailing'> {
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RadioRow({isSelected, isDisabled, onPress, ...contentProps}: RadioRowProps) {
  const styles = useStyles();

  return (
    <RowPressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}>
      <ListRowContent
        titleVariant="body"
        maxLines={0}
        {...contentProps}
        trailing={<View style={[styles.circle, isSelected && styles.selectedCircle]} />}
      />
    </RowPressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  circle: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  selectedCircle: {borderWidth: 7, borderColor: colors.primary, backgroundColor: colors.onPrimary},
}));
