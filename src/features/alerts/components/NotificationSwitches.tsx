import {getErrorMessage} from '@core/api/errorMessages';
import {
  useGetNotificationSwitchesQuery,
  useSetNotificationSwitchMutation,
  type NotificationSwitchRequest,
} from '@core/api/generated';
import {Button} from '@shared/components/Button';
import {ListRow} from '@shared/components/ListRow';
import {ListSkeleton} from '@shared/components/ListSkeleton';
import {RowGroup} from '@shared/components/RowGroup';
import {SwitchRow} from '@shared/components/SwitchRow';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useToast} from '@shared/hooks/useToast';

import {selectSilencedKinds} from '../state/alertsSlice';

interface SwitchOption {
  kind: NotificationSwitchRequest['kind'];
  title: string;
  subtitle?: string;
}

const SWITCH_OPTIONS: SwitchOption[] = [
  {kind: 'message', title: 'Messages', subtitle: 'Follows each conversation’s setting'},
  {kind: 'mention', title: 'Mentions'},
  {kind: 'customer_reply', title: 'Customer replies'},
  {kind: 'load_at_risk', title: 'Loads at risk'},
];

function NotificationSwitch({kind, isOn, ...texts}: SwitchOption & {isOn: boolean}) {
  const showToast = useToast();
  const [setSwitch, {isLoading, originalArgs}] = useSetNotificationSwitchMutation();
  const requestedValue = isLoading ? originalArgs?.notificationSwitchRequest.enabled : undefined;

  async function saveValue(enabled: boolean) {
    const {error} = await setSwitch({notificationSwitchRequest: {kind, enabled}});
    if (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return <SwitchRow {...texts} isOn={requestedValue ?? isOn} onChange={saveValue} />;
}

/** The global switches, which the server applies on all of the user's devices. */
export function NotificationSwitches() {
  const {isFetching, refetch} = useGetNotificationSwitchesQuery();
  const silencedKinds = useAppSelector(selectSilencedKinds);

  if (!silencedKinds && isFetching) {
    return <ListSkeleton rowCount={SWITCH_OPTIONS.length} />;
  }
  return (
    <RowGroup>
      {silencedKinds ? (
        SWITCH_OPTIONS.map(option => (
          <NotificationSwitch
            key={option.kind}
            {...option}
            isOn={!silencedKinds.includes(option.kind)}
          />
        ))
      ) : (
        <ListRow
          title="These settings didn’t load"
          maxLines={0}
          action={<Button label="Retry" variant="link" onPress={refetch} />}
        />
      )}
      <ListRow title="Escalations" titleVariant="body" value="Always on" />
    </RowGroup>
  );
}
