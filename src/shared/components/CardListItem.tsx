import type {ReactNode} from 'react';
import {View} from 'react-native';

import {RADIUS} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {Divider} from './Divider';

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps each row of a virtualized list so that consecutive rows form one card with dividers. */
export function CardListItem({isFirst, isLast, children}: CardListItemProps) {
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  item: {overflow: 'hidden', backgroundColor: colors.card},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
}));
