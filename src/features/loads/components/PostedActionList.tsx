import {useState} from 'react';

import type {PostedAction} from '@core/api/generated';
import {Button} from '@shared/components/Button';
import {RowGroup} from '@shared/components/RowGroup';

import {PostedActionRow, type PostedActionRowProps} from './PostedActionRow';

const COLLAPSED_ACTION_COUNT = 3;

interface PostedActionListProps extends Pick<PostedActionRowProps, 'variant'> {
  actions: PostedAction[];
}

export function PostedActionList({actions, variant}: PostedActionListProps) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <RowGroup>
      {actions.slice(0, isExpanded ? undefined : COLLAPSED_ACTION_COUNT).map(action => (
        <PostedActionRow key={action.id} action={action} variant={variant} />
      ))}
      {actions.length > COLLAPSED_ACTION_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${actions.length}`}
          variant="link"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
