import Bell from 'lucide-react-native/icons/bell';

import {OfflineBanner} from '@features/auth';
import type {RootScreenProps} from '@navigation/types';
import {Chip} from '@shared/components/Chip';
import {ChipRow} from '@shared/components/ChipRow';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ListFallback} from '@shared/components/ListFallback';
import {Screen} from '@shared/components/Screen';
import {SectionedCardList} from '@shared/components/SectionedCardList';
import {StackHeader} from '@shared/components/StackHeader';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {AlertRow} from '../components/AlertRow';
import {MarkAllReadButton} from '../components/MarkAllReadButton';
import {NotificationPermissionBanner} from '../components/NotificationPermissionBanner';
import {useAlertList} from '../hooks/useAlertList';
import {ALERT_APPEARANCES, ALERT_FILTERS} from '../services/alertLabels';

export function AlertsScreen({navigation, route}: RootScreenProps<'Alerts'>) {
  const kind = route.params?.kind;
  const filter = ALERT_FILTERS.find(option => option.kind === kind) ?? ALERT_FILTERS[0];
  const list = useAlertList(kind);
  const now = useCurrentTime();

  return (
    <Screen
      header={
        <>
          <StackHeader title="Alerts" actions={<MarkAllReadButton />} onBack={navigation.goBack} />
          <OfflineBanner message="Showing saved alerts." />
          <NotificationPermissionBanner />
        </>
      }>
      <ChipRow label="Filter alerts">
        {ALERT_FILTERS.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option === filter}
            onPress={() => navigation.setParams({kind: option.kind})}
          />
        ))}
      </ChipRow>
      <SectionedCardList
        key={filter.label}
        items={list.alerts}
        getSectionTitle={alert => (alert.read ? 'Earlier' : 'New')}
        renderRow={alert => <AlertRow alert={alert} now={now} />}
        ListEmptyComponent={
          <ListFallback
            isLoading={list.isLoading}
            errorMessage={list.errorMessage}
            onRetry={list.refresh}>
            <EmptyListNotice
              icon={kind ? ALERT_APPEARANCES[kind].icon : Bell}
              {...filter.emptyNotice}
            />
          </ListFallback>
        }
        nextPage={list.nextPage}
        onRefresh={list.refresh}
      />
    </Screen>
  );
}
