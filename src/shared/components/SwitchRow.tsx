import {Animated, View} from 'react-native';

import {RADIUS, SHADOWS} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {useSpringValue} from '../hooks/useSpringValue';
import {ListRowContent, type ListRowContentProps} from './ListRowContent';
import {RowPressable} from './RowPressable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Pick<ListRowContentProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is one switch, so that its label is part of the touch target. */
export function SwitchRow({isOn, isDisabled, onChange, ...contentProps}: SwitchRowProps) {
  const styles = useStyles();
  const translateX = useSpringValue(isOn ? THUMB_TRAVEL : 0);

  return (
    <RowPressable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}>
      <ListRowContent
        {...contentProps}
        titleVariant="body"
        maxLines={0}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, {transform: [{translateX}]}]} />
          </View>
        }
      />
    </RowPressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  activeTrack: {backgroundColor: colors.successFill},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: SHADOWS.card,
  },
}));
