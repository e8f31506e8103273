import UserRoundX from 'lucide-react-native/icons/user-round-x';

import {getErrorMessage} from '@core/api/errorMessages';
import type {RootScreenProps} from '@navigation/types';
import {Button} from '@shared/components/Button';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ScrollScreen} from '@shared/components/ScrollScreen';

export function InactiveAccountScreen({navigation}: RootScreenProps<'InactiveAccount'>) {
  return (
    <ScrollScreen>
      <EmptyListNotice
        icon={UserRoundX}
        tone="danger"
        title={getErrorMessage({code: 'account_inactive'})}
        message="Outgate needs an active account on your carrier’s operations platform. Your company’s admin manages those accounts.">
        <Button label="Back to sign-in" variant="link" onPress={navigation.goBack} />
      </EmptyListNotice>
    </ScrollScreen>
  );
}
