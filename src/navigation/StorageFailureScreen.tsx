import HardDrive from 'lucide-react-native/icons/hard-drive';

import {Button} from '@shared/components/Button';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {useConfirm} from '@shared/hooks/useConfirm';
import type {RecoveryAction} from '@store/useStorageRecovery';

interface StorageFailureScreenProps {
  onRecover: (action: RecoveryAction) => void;
}

export function StorageFailureScreen({onRecover}: StorageFailureScreenProps) {
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Continue without saved data?',
      message: 'You may lose drafts and unsent messages, and may need to sign in again.',
      confirmLabel: 'Continue',
      isDestructive: true,
    });
    if (isConfirmed) {
      onRecover('discard');
    }
  }

  return (
    <ScrollScreen>
      <EmptyListNotice
        icon={HardDrive}
        tone="warning"
        title="Can’t open your saved data"
        message="Nothing has been erased. If trying again doesn’t help, free up some space or restart your phone.">
        <Button label="Try again" onPress={() => onRecover('retry')} />
        <Button label="Continue without it" variant="link" onPress={confirmDiscard} />
      </EmptyListNotice>
    </ScrollScreen>
  );
}
