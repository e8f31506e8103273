import CircleCheck from 'lucide-react-native/icons/circle-check';
import Container from 'lucide-react-native/icons/container';

import type {LoadFilter} from '@navigation/types';
import {Button} from '@shared/components/Button';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';

const ALL_CLEAR = {icon: CircleCheck, tone: 'success'} as const;

const FILTER_NOTICES = {
  needsAttention: {...ALL_CLEAR, title: 'Nothing needs attention'},
  stuck: {...ALL_CLEAR, title: 'No loads are stuck'},
  atRisk: {...ALL_CLEAR, title: 'No loads are at risk'},
  needsMe: {...ALL_CLEAR, title: 'No loads need you'},
  moving: {icon: Container, title: 'No loads are moving'},
};

interface NoLoadsNoticeProps {
  filter: LoadFilter;
  onShowAll: () => void;
}

export function NoLoadsNotice({filter, onShowAll}: NoLoadsNoticeProps) {
  if (filter === 'all') {
    return (
      <EmptyListNotice
        icon={Container}
        title="No current loads"
        message="Loads appear here as soon as they’re entered on your carrier’s platform."
      />
    );
  }
  return (
    <EmptyListNotice {...FILTER_NOTICES[filter]} message="This list updates as loads change.">
      <Button label="See all loads" variant="secondary" onPress={onShowAll} />
    </EmptyListNotice>
  );
}
