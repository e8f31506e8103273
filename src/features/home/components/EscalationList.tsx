import {useNavigation} from '@react-navigation/native';

import type {HomeEscalation} from '@core/api/generated';
import {ESCALATION_APPEARANCES, RecentTime} from '@features/alerts';
import {getFirstName, selectMemberName} from '@features/conversations';
import {selectEscalationStatus} from '@features/messages';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {SectionLabel} from '@shared/components/SectionLabel';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useOpenMessage} from '@shared/hooks/useOpenMessage';

interface EscalationRowProps {
  item: HomeEscalation;
  now: number;
}

function EscalationRow({item, now}: EscalationRowProps) {
  const openMessage = useOpenMessage();
  const authorName = useAppSelector(state => selectMemberName(state, item.authorId));
  const status = useAppSelector(state => selectEscalationStatus(state, item.escalation));

  return (
    <ListRow
      title={item.reason.replace(/\s+/g, ' ') || 'Escalation'}
      subtitle={[item.location, getFirstName(authorName), status].filter(Boolean).join(' · ')}
      maxLines={2}
      leading={<IconTile {...ESCALATION_APPEARANCES[item.escalation.state]} />}
      trailing={<RecentTime time={item.createdAt} now={now} />}
      onPress={() => openMessage(item)}
    />
  );
}

interface EscalationListProps {
  escalations: HomeEscalation[];
  now: number;
}

export function EscalationList({escalations, now}: EscalationListProps) {
  const navigation = useNavigation();

  if (escalations.length === 0) {
    return null;
  }
  const openAlerts = () => navigation.navigate('Alerts', {kind: 'escalation'});
  return (
    <>
      <SectionLabel title="Escalations" action={{label: 'See all', onPress: openAlerts}} />
      <RowGroup>
        {escalations.map(item => (
          <EscalationRow key={item.messageId} item={item} now={now} />
        ))}
      </RowGroup>
    </>
  );
}
