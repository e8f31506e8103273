import type {AccessibilityActionEvent} from 'react-native';

import {canReact, listMenuOptions} from '../services/menuOptions';
import type {ListEntry} from '../types';
import {useMessageActions} from './useMessageActions';

/** Offers the long-press menu's options to screen readers. */
export function useAccessibilityActions(entry: ListEntry, isOwn: boolean) {
  const actions = useMessageActions();
  const options = listMenuOptions(entry, isOwn, actions);
  if (canReact(entry, actions)) {
    options.unshift({label: 'React', onPress: () => actions.openMenu(entry)});
  }

  return {
    accessibilityActions: options.map(({label}) => ({name: label, label})),
    onAccessibilityAction: ({nativeEvent}: AccessibilityActionEvent) =>
      options.find(({label}) => label === nativeEvent.actionName)?.onPress(),
  };
}
