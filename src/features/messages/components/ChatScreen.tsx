import type {ReactNode} from 'react';

import {OfflineBanner} from '@features/auth';
import {KeyboardAvoidingScreen} from '@shared/components/KeyboardAvoidingScreen';

interface ChatScreenProps {
  header: ReactNode;
  children: ReactNode;
}

export function ChatScreen({header, children}: ChatScreenProps) {
  return (
    <KeyboardAvoidingScreen header={header}>
      <OfflineBanner message="Messages send when you’re back." />
      {children}
    </KeyboardAvoidingScreen>
  );
}
