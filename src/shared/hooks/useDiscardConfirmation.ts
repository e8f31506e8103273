import {useNavigation, usePreventRemove} from '@react-navigation/native';

import {useConfirm} from './useConfirm';

/** While `hasUnsavedInput`, asks before the header button, a gesture or Android's Back leaves. */
export function useDiscardConfirmation(hasUnsavedInput: boolean, title: string): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const isConfirmed = await confirm({
      title,
      message: 'What you entered won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
