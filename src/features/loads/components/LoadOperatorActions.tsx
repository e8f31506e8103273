import Sparkles from 'lucide-react-native/icons/sparkles';

import type {PostedAction} from '@core/api/generated';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {SectionLabel} from '@shared/components/SectionLabel';

import {PostedActionList} from './PostedActionList';

interface LoadOperatorActionsProps {
  actions: PostedAction[];
}

export function LoadOperatorActions({actions}: LoadOperatorActionsProps) {
  return (
    <>
      <SectionLabel title="Operator actions" />
      {actions.length > 0 ? (
        <PostedActionList actions={actions} variant="history" />
      ) : (
        <RowGroup>
          <ListRow
            title="No actions yet"
            subtitle="What operators do on this load is listed here."
            maxLines={2}
            leading={<IconTile icon={Sparkles} tone="operator" />}
          />
        </RowGroup>
      )}
    </>
  );
}
