import Siren from 'lucide-react-native/icons/siren';

import {getErrorMessage} from '@core/api/errorMessages';
import {useLoadAlertSource} from '@features/alerts';
import type {RootScreenProps} from '@navigation/types';
import {ErrorNotice} from '@shared/components/ErrorNotice';
import {IconButton} from '@shared/components/IconButton';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {StackHeader} from '@shared/components/StackHeader';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {AskOperatorButton} from '../components/AskOperatorButton';
import {LoadCardSkeleton} from '../components/LoadCardSkeleton';
import {LoadChannelRow} from '../components/LoadChannelRow';
import {LoadFiles} from '../components/LoadFiles';
import {LoadOperatorActions} from '../components/LoadOperatorActions';
import {LoadPeople} from '../components/LoadPeople';
import {LoadsSyncBanner} from '../components/LoadsSyncBanner';
import {LoadSummaryCard} from '../components/LoadSummaryCard';
import {useLoadDetail} from '../hooks/useLoadDetail';
import {useLoadsAge} from '../hooks/useLoadsAge';

export function LoadDetailScreen({navigation, route}: RootScreenProps<'LoadDetail'>) {
  const {load, detail, errorCode, refetch} = useLoadDetail(route.params.loadId);
  const now = useCurrentTime();
  const {ageText} = useLoadsAge(now);
  useLoadAlertSource(route.params.loadId);

  if (!load) {
    return (
      <ScrollScreen header={<StackHeader title="Load" onBack={navigation.goBack} />}>
        {errorCode ? (
          <ErrorNotice
            message={getErrorMessage({code: errorCode})}
            onRetry={errorCode === 'not_found' ? undefined : refetch}
          />
        ) : (
          <LoadCardSkeleton cardCount={1} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={
        <>
          <StackHeader
            title={load.reference}
            subtitle={ageText}
            actions={
              <IconButton
                icon={Siren}
                label="Escalate"
                onPress={() => navigation.navigate('Escalate', {loadId: load.id})}
              />
            }
            onBack={navigation.goBack}
          />
          <LoadsSyncBanner now={now} />
        </>
      }
      footer={<AskOperatorButton load={load} />}
      onRefresh={refetch}>
      <LoadSummaryCard load={load} now={now} />
      <LoadChannelRow loadId={load.id} channelId={detail?.channelId} />
      <LoadFiles
        load={load}
        files={detail?.files}
        hasError={errorCode !== undefined}
        now={now}
        onRetry={refetch}
      />
      {detail && <LoadOperatorActions actions={detail.operatorActions} />}
      <LoadPeople load={load} />
    </ScrollScreen>
  );
}
