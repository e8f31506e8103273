import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, SPACING} from '../constants/theme';
import {AppText} from './AppText';
import {HeaderBar} from './HeaderBar';
import {IconButton} from './IconButton';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack: () => void;
}

export function StackHeader({title, subtitle, actions, onBack}: StackHeaderProps) {
  return (
    <HeaderBar>
      <View style={styles.row}>
        <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              tone="neutral"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 52, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs},
  titles: {flex: 1, marginHorizontal: SPACING.xs},
});
