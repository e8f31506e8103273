import {Text} from 'react-native';

import type {HighlightedText} from '@core/api/generated';
import {createStylesHook} from '@shared/hooks/createStylesHook';

import {splitSegments} from '../../services/highlights';

interface HighlightSpansProps {
  content: HighlightedText;
}

/** Render it inside a text component. Line breaks become spaces. */
export function HighlightSpans({content}: HighlightSpansProps) {
  const styles = useStyles();

  return splitSegments(content).map(({text, isHighlighted}, index) => (
    <Text
      key={index}
      testID={isHighlighted ? 'search-highlight' : undefined}
      style={isHighlighted && styles.highlight}>
      {text.replace(/\s+/g, ' ')}
    </Text>
  ));
}

const useStyles = createStylesHook(({colors}) => ({
  highlight: {fontWeight: '600', color: colors.text, backgroundColor: colors.highlight},
}));
