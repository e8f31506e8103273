import EyeOff from 'lucide-react-native/icons/eye-off';

import {NoticeBanner} from '@shared/components/NoticeBanner';

import {useCachedMessage} from '../../hooks/useCachedMessage';

interface InternalReplyNoticeProps {
  conversationId: string;
  parentId: string;
}

/** Renders nothing unless the thread's parent is a customer's email. */
export function InternalReplyNotice({conversationId, parentId}: InternalReplyNoticeProps) {
  const parent = useCachedMessage(conversationId, parentId);

  return parent?.authorKind === 'customer' ? (
    <NoticeBanner
      icon={EyeOff}
      tone="neutral"
      message="The customer won’t see what you type here."
    />
  ) : null;
}
