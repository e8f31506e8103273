import {Text} from 'react-native';

import type {HighlightedText} from '@core/api/generated';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {preventReferenceBreaks} from '@shared/utils/lineBreaks';

import {splitSegments} from '../../services/highlights';

interface HighlightSpansProps {
  content: HighlightedText;
}

/** Render it inside a text component labelled with its text. Line breaks become spaces. */
export function HighlightSpans({content}: HighlightSpansProps) {
  const styles = useStyles();
  const segments = splitSegments({...content, text: preventReferenceBreaks(content.text)});

  return segments.map(({text, isHighlighted}, index) => (
    <Text
      key={index}
      testID={isHighlighted ? 'search-highlight' : undefined}
      style={isHighlighted && styles.highlight}>
      {text.replace(/[^\S\u00a0]+/g, ' ')}
    </Text>
  ));
}

const useStyles = createStylesHook(({colors}) => ({
  highlight: {fontWeight: '600', color: colors.text, backgroundColor: colors.highlight},
}));
