import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {ListRowContent, type ListRowContentProps} from './ListRowContent';
import {RowPressable} from './RowPressable';

interface ListRowProps extends ListRowContentProps {
  /** The accessible name of a pressable row. Defaults to its text. */
  label?: string;
  hasChevron?: boolean;
  /** A separate control after the row. `trailing` is inside the row and must not be a control. */
  action?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  label,
  hasChevron,
  action,
  isDisabled,
  onPress,
  onLongPress,
  trailing,
  ...contentProps
}: ListRowProps) {
  const {colors} = useTheme();
  const content = (
    <ListRowContent
      {...contentProps}
      trailing={
        <>
          {trailing}
          {hasChevron && <ChevronRight size={18} color={colors.secondaryText} />}
        </>
      }
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        {onPress ? (
          <RowPressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            onLongPress={onLongPress}>
            {content}
          </RowPressable>
        ) : (
          content
        )}
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {flex: 1},
  action: {marginRight: SPACING.sm},
});
