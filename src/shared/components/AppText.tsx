import {Text, type TextProps} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, TYPOGRAPHY, type Tone} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {preventReferenceBreaks} from '../utils/lineBreaks';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** Defaults to the main text color. `neutral` is the secondary text color. */
  tone?: Tone;
}

/** Keeps each reference in a string on one line. A screen reader gets the original string. */
function getReferenceProps({children, numberOfLines, selectable}: TextProps): TextProps {
  if (typeof children !== 'string' || numberOfLines === 1 || selectable) {
    return {};
  }
  const displayText = preventReferenceBreaks(children);
  return displayText === children ? {} : {children: displayText, accessibilityLabel: children};
}

export function AppText({variant = 'body', tone, style, ...textProps}: AppTextProps) {
  const {colors, tones} = useTheme();
  const color = tone ? tones[tone].foreground : colors.text;

  return (
    <Text
      maxFontSizeMultiplier={variant === 'headline' ? COMPACT_MAX_FONT_SCALE : undefined}
      {...textProps}
      {...getReferenceProps(textProps)}
      style={[TYPOGRAPHY[variant], {color}, style]}
    />
  );
}
