import Share from 'lucide-react-native/icons/share-2';
import {useState} from 'react';

import {useCurrentOrg} from '@features/auth';
import {Button} from '@shared/components/Button';
import {useConfirm} from '@shared/hooks/useConfirm';

import {useFileCommands} from '../hooks/useFileCommands';

interface ShareFileButtonProps {
  fileId: string;
}

export function ShareFileButton({fileId}: ShareFileButtonProps) {
  const org = useCurrentOrg();
  const confirm = useConfirm();
  const {shareToLoadChannel} = useFileCommands(fileId);
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    const isConfirmed = await confirm({
      title: 'Share this file?',
      message: `Everyone at ${org.name} will be able to see it. The rest of the conversation stays private.`,
      confirmLabel: 'Share',
    });
    if (isConfirmed) {
      setIsBusy(true);
      await shareToLoadChannel();
      setIsBusy(false);
    }
  }

  return (
    <Button label="Share to load channel" icon={Share} isBusy={isBusy} onPress={handlePress} />
  );
}
