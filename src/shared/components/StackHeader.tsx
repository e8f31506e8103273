import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, OPACITY, SPACING} from '../constants/theme';
import {AppText} from './AppText';
import {HeaderBar} from './HeaderBar';
import {IconButton} from './IconButton';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** A shortcut to one of `actions`. Screen readers read the title as a heading only. */
  onTitlePress?: () => void;
  onBack: () => void;
}

export function StackHeader({title, subtitle, actions, onTitlePress, onBack}: StackHeaderProps) {
  return (
    <HeaderBar>
      <View style={styles.row}>
        <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onTitlePress}
          style={({pressed}) => [styles.titles, pressed && onTitlePress && styles.pressed]}>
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
        </Pressable>
        {actions}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 52, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs},
  titles: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    marginHorizontal: SPACING.xs,
  },
  pressed: {opacity: OPACITY.pressed},
});
