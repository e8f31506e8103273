import ArrowDown from 'lucide-react-native/icons/arrow-down';

import {IconButton} from '@shared/components/IconButton';
import {SHADOWS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

interface JumpToLatestButtonProps {
  onPress: () => void;
}

export function JumpToLatestButton({onPress}: JumpToLatestButtonProps) {
  const styles = useStyles();

  return (
    <IconButton icon={ArrowDown} label="Jump to latest" onPress={onPress} style={styles.button} />
  );
}

const useStyles = createStylesHook(({colors}) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
}));
