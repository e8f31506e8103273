import {signedOut} from '@features/auth';
import {selectUnsentCount} from '@features/outbox';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import {useConfirm} from '@shared/hooks/useConfirm';
import {formatCount} from '@shared/utils/numbers';

function formatWarning(unsentCount: number): string {
  return unsentCount > 0
    ? `You have ${formatCount(unsentCount, 'unsent message')} that will be deleted, along with your drafts and downloaded files.`
    : 'Your drafts and downloaded files will be removed from this phone.';
}

/** Returns a function that asks for confirmation and then signs the user out. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsentCount = useAppSelector(selectUnsentCount);

  return async () => {
    const isConfirmed = await confirm({
      title: 'Sign out of Outgate?',
      message: formatWarning(unsentCount),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(signedOut({reason: 'user'}));
    }
  };
}
