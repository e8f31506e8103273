import {Pressable, View} from 'react-native';

import {MemberAvatar, type OperatorMember} from '@features/conversations';
import {AppText} from '@shared/components/AppText';
import {OPACITY, RADIUS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useIsLargeText} from '@shared/hooks/useIsLargeText';

interface OperatorPickerProps {
  operators: OperatorMember[];
  selectedId: string;
  onSelect: (operator: OperatorMember) => void;
}

export function OperatorPicker({operators, selectedId, onSelect}: OperatorPickerProps) {
  const styles = useStyles();
  const minWidth = useIsLargeText() ? '49%' : '24%';

  return (
    <View role="radiogroup" aria-label="Operator" style={styles.row}>
      {operators.map(operator => {
        const isSelected = operator.id === selectedId;
        return (
          <Pressable
            key={operator.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(operator)}
            style={({pressed}) => [
              styles.option,
              {minWidth},
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}>
            <MemberAvatar memberId={operator.id} />
            <AppText variant="pill" tone={isSelected ? 'operator' : 'neutral'}>
              {operator.name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: {borderColor: tones.operator.foreground},
  pressed: {opacity: OPACITY.pressed},
}));
