import {View} from 'react-native';

import {CARD_PADDING} from '../constants/layout';
import {createStylesHook} from '../hooks/createStylesHook';

interface DividerProps {
  /** Aligns the ends with the content of a list row. */
  isInset?: boolean;
}

export function Divider({isInset}: DividerProps) {
  const styles = useStyles();

  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createStylesHook(({colors}) => ({
  line: {height: 1, backgroundColor: colors.border},
  inset: {marginHorizontal: CARD_PADDING},
}));
