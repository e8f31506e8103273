import {Pressable, ScrollView, useWindowDimensions, View} from 'react-native';

import type {SearchCounts, SearchType} from '@core/api/generated';
import {AppText} from '@shared/components/AppText';
import {
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  OPACITY,
  SPACING,
  TYPOGRAPHY,
} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

import {
  describeResultCount,
  formatResultCount,
  SEARCH_TYPES,
  TYPE_LABELS,
} from '../services/searchTypes';

/** The narrowest window in which the full titles fit beside their counts. */
const FULL_TITLE_MIN_WIDTH = 390;

interface SearchTabsProps {
  selectedType: SearchType;
  counts?: SearchCounts;
  onSelect: (type: SearchType) => void;
}

export function SearchTabs({selectedType, counts, onSelect}: SearchTabsProps) {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_TITLE_MIN_WIDTH;

  function renderTab(type: SearchType) {
    const {title, shortTitle} = TYPE_LABELS[type];
    const isSelected = type === selectedType;
    const tone = isSelected ? 'info' : 'neutral';
    return (
      <Pressable
        key={type}
        role="tab"
        aria-label={counts ? `${title}, ${describeResultCount(counts, type, 'result')}` : title}
        aria-selected={isSelected}
        onPress={() => onSelect(type)}
        style={({pressed}) => [styles.tab, pressed && styles.pressed]}>
        <View style={[styles.label, isSelected && styles.selectedLabel]}>
          <AppText
            variant="captionStrong"
            tone={tone}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {isNarrow ? shortTitle : title}
            {counts && (
              <AppText
                variant="pill"
                tone={tone}
                style={styles.count}>{` ${formatResultCount(counts, type)}`}</AppText>
            )}
          </AppText>
        </View>
      </Pressable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tabs}>
      {SEARCH_TYPES.map(renderTab)}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  tabs: {flexGrow: 1, paddingHorizontal: SPACING.xs},
  tab: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 3},
  pressed: {opacity: OPACITY.pressed},
  label: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  count: {lineHeight: TYPOGRAPHY.captionStrong.lineHeight},
  selectedLabel: {borderColor: tones.info.foreground},
}));
