import Hourglass from 'lucide-react-native/icons/hourglass';

import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {OperatorStatusChip} from './OperatorStatusChip';

const OPERATOR_REPLY_TIMEOUT_MS = 60_000;
const CLOCK_INTERVAL_MS = 1_000;

interface OperatorWorkingIndicatorProps {
  operatorName: string;
  requestedAt: string;
  /** Opens the thread in which the answer will arrive. */
  onPress?: () => void;
}

export function OperatorWorkingIndicator({
  operatorName,
  requestedAt,
  onPress,
}: OperatorWorkingIndicatorProps) {
  const elapsedMs = useCurrentTime(CLOCK_INTERVAL_MS) - Date.parse(requestedAt);

  return elapsedMs < OPERATOR_REPLY_TIMEOUT_MS ? (
    <OperatorStatusChip label={`${operatorName} is working on it`} onPress={onPress} />
  ) : (
    <OperatorStatusChip
      label="Operator is taking longer"
      detail={`${operatorName} will still answer.`}
      tone="warning"
      icon={Hourglass}
      onPress={onPress}
    />
  );
}
