import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, SPACING} from '../constants/theme';
import {AppText} from './AppText';
import {HeaderBar} from './HeaderBar';

interface TabHeaderProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function TabHeader({title, left, right}: TabHeaderProps) {
  return (
    <HeaderBar>
      <View style={styles.row}>
        <View style={styles.slot}>{left}</View>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
        <View style={styles.slot}>{right}</View>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
  },
  slot: {minWidth: MIN_TOUCH_TARGET, alignItems: 'center'},
  title: {flex: 1, textAlign: 'center'},
});
