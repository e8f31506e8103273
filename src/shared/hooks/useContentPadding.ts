import {SPACING} from '../constants/theme';
import {useBottomInset} from './useBottomInset';

/**
 * Returns the padding of a screen's scrolling content. It includes the bottom safe area unless
 * the tab bar or a footer already covers it.
 */
export function useContentPadding({hasFooter = false} = {}) {
  const bottomInset = useBottomInset();

  return {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg + (hasFooter ? 0 : bottomInset),
  };
}
