import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RowGroup} from '@shared/components/RowGroup';
import {SectionLabel} from '@shared/components/SectionLabel';
import {SPACING} from '@shared/constants/theme';

interface RowSectionProps extends Pick<ComponentProps<typeof SectionLabel>, 'title' | 'action'> {
  children: ReactNode;
}

export function RowSection({children, ...labelProps}: RowSectionProps) {
  return (
    <View style={styles.section}>
      <SectionLabel {...labelProps} isInList />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: -SPACING.sm, marginBottom: SPACING.md},
});
