import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';

import {NotificationPermissionBanner} from '@features/alerts';
import {LoadsSyncBanner} from '@features/loads';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {CommandField} from '../components/CommandField';
import {DriverLoads} from '../components/DriverLoads';
import {EscalationList} from '../components/EscalationList';
import {HomeFallback} from '../components/HomeFallback';
import {HomeHeading} from '../components/HomeHeading';
import {LoadCounts} from '../components/LoadCounts';
import {UnreadList} from '../components/UnreadList';
import {UnreadThreadList} from '../components/UnreadThreadList';
import {WaitingApprovals} from '../components/WaitingApprovals';
import {useHome} from '../hooks/useHome';

export function HomeScreen() {
  const home = useHome();
  const now = useCurrentTime();

  if (!home.isLoaded) {
    return <HomeFallback error={home.error} onRetry={home.refresh} />;
  }
  return (
    <ScrollScreen header={<LoadsSyncBanner now={now} />} onRefresh={home.refresh}>
      <HomeHeading headline={home.headline} now={now} />
      <NotificationPermissionBanner isRounded />
      <DriverLoads loads={home.ownLoads} now={now} />
      <LoadCounts loadsByFilter={home.loadsByFilter} />
      <CommandField />
      <WaitingApprovals actions={home.waitingApprovals} />
      <EscalationList escalations={home.escalations} now={now} />
      <UnreadThreadList threads={home.unreadThreads} now={now} />
      <UnreadList conversations={home.unreadConversations} now={now} />
      {home.isCaughtUp && (
        <EmptyListNotice
          icon={CircleCheckBig}
          tone="success"
          title="You’re caught up"
          message="No open escalations and no unread messages."
        />
      )}
    </ScrollScreen>
  );
}
