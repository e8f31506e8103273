import {buildOperatorAction} from '@dev/testing/operatorBuilders';
import {renderWithProviders} from '@dev/testing/renderWithProviders';

import {OperatorActionCard} from '../components/OperatorActionCard';

export function renderActionCard(fields = {}) {
  return renderWithProviders(
    <OperatorActionCard action={buildOperatorAction(fields)} requesterName="Aisha" />,
  );
}
