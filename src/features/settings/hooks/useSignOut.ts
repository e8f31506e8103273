import {signedOut} from '@features/auth';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useConfirm} from '@shared/hooks/useConfirm';

/** Returns a function that asks for confirmation and then signs the user out. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return async () => {
    const isConfirmed = await confirm({
      title: 'Sign out of Outgate?',
      message: 'Your drafts and downloaded files will be removed from this phone.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(signedOut({reason: 'user'}));
    }
  };
}
