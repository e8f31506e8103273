import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACING} from '../constants/theme';

interface ChipRowProps {
  /** The accessible name of the group. */
  label?: string;
  /** Set inside padded content, so that the chips still scroll to the screen edges. */
  isFullBleed?: boolean;
  children: ReactNode;
}

export function ChipRow({label, isFullBleed, children}: ChipRowProps) {
  return (
    <View
      role="group"
      aria-label={label}
      style={isFullBleed ? styles.fullBleed : styles.standalone}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  standalone: {paddingVertical: SPACING.sm},
  fullBleed: {marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
