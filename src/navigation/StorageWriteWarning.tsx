import {useEffect} from 'react';

import {useConfirm} from '@shared/hooks/useConfirm';

/** Opens a dialog once, when mounted. */
export function StorageWriteWarning() {
  const confirm = useConfirm();

  useEffect(() => {
    confirm({
      title: 'Can’t save on this phone',
      message:
        'Its storage may be full. Free up some space, and keep Outgate open until your pending ' +
        'messages have sent.',
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }, [confirm]);

  return null;
}
