import {StyleSheet, View} from 'react-native';

import type {Suggestion} from '@core/api/generated';
import {Chip} from '@shared/components/Chip';
import {ChipRow} from '@shared/components/ChipRow';
import {SPACING} from '@shared/constants/theme';

const GROUP_LABEL = 'Suggestions';

interface PromptChipListProps {
  /** A string is both the chip's label and its text. */
  prompts: (Suggestion | string)[];
  /** `scroll` is one line that extends past its parent's padding to the screen edges. */
  layout: 'scroll' | 'wrap' | 'center';
  onSelect: (text: string) => void;
}

export function PromptChipList({prompts, layout, onSelect}: PromptChipListProps) {
  const chips = prompts
    .map(prompt => (typeof prompt === 'string' ? {label: prompt, text: prompt} : prompt))
    .map(({label, text}) => <Chip key={text} label={label} onPress={() => onSelect(text)} />);

  if (layout === 'scroll') {
    return (
      <ChipRow label={GROUP_LABEL} isFullBleed>
        {chips}
      </ChipRow>
    );
  }
  return (
    <View
      role="group"
      aria-label={GROUP_LABEL}
      style={[styles.wrap, layout === 'center' && styles.center]}>
      {chips}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  center: {justifyContent: 'center'},
});
