import {Text, type TextProps} from 'react-native';

import {TYPOGRAPHY, type Tone} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** Defaults to the main text color. `neutral` is the secondary text color. */
  tone?: Tone;
}

export function AppText({variant = 'body', tone, style, ...textProps}: AppTextProps) {
  const {colors, tones} = useTheme();
  const color = tone ? tones[tone].foreground : colors.text;

  return <Text {...textProps} style={[TYPOGRAPHY[variant], {color}, style]} />;
}
