import {Pressable, type PressableProps} from 'react-native';

import {OPACITY} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';

/** A pressable that highlights its whole background, as list rows do. */
export function RowPressable(props: Omit<PressableProps, 'style'>) {
  const styles = useStyles();

  return (
    <Pressable
      {...props}
      style={({pressed}) => [pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const useStyles = createStylesHook(({colors}) => ({
  pressed: {backgroundColor: colors.border},
  disabled: {opacity: OPACITY.disabled},
}));
