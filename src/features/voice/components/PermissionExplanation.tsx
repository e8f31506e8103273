import MicOff from 'lucide-react-native/icons/mic-off';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {Button} from '@shared/components/Button';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {StackHeader} from '@shared/components/StackHeader';

interface PermissionExplanationProps {
  /** Whether only the system settings can grant the permission. */
  isBlocked: boolean;
  onRequest: () => void;
  onType: () => void;
  onBack: () => void;
}

export function PermissionExplanation({
  isBlocked,
  onRequest,
  onType,
  onBack,
}: PermissionExplanationProps) {
  const {permissions} = useDeviceServices();

  return (
    <ScrollScreen header={<StackHeader title="Voice" onBack={onBack} />}>
      <EmptyListNotice
        icon={MicOff}
        tone="warning"
        title="Microphone access is off"
        message="Outgate needs permission to use the microphone to hear your requests. It listens only while voice is open, and never stores audio.">
        {isBlocked ? (
          <Button label="Open Settings" onPress={permissions.openSettings} />
        ) : (
          <Button label="Allow microphone" onPress={onRequest} />
        )}
        <Button label="Type instead" variant="secondary" onPress={onType} />
      </EmptyListNotice>
    </ScrollScreen>
  );
}
