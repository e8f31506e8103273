import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {createStylesHook} from '../hooks/createStylesHook';
import {useTheme} from '../hooks/useTheme';
import {ListRowContent, type ListRowContentProps} from './ListRowContent';
import {RowPressable} from './RowPressable';

interface CheckboxRowProps extends Omit<ListRowContentProps, 'trailing'> {
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({isChecked, isDisabled, onChange, ...contentProps}: CheckboxRowProps) {
  const styles = useStyles();
  const {colors} = useTheme();

  return (
    <RowPressable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}>
      <ListRowContent
        titleVariant="body"
        maxLines={0}
        {...contentProps}
        trailing={
          <View style={[styles.box, isChecked && styles.checkedBox]}>
            {isChecked && <Check size={15} strokeWidth={3} color={colors.onPrimary} />}
          </View>
        }
      />
    </RowPressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  checkedBox: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
