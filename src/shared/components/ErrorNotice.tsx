import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import {Button} from './Button';
import {EmptyListNotice} from './EmptyListNotice';

interface ErrorNoticeProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorNotice({title = 'That didn’t load', message, onRetry}: ErrorNoticeProps) {
  return (
    <EmptyListNotice icon={CircleAlert} tone="danger" title={title} message={message}>
      {onRetry && <Button label="Retry" icon={RotateCw} onPress={onRetry} />}
    </EmptyListNotice>
  );
}
