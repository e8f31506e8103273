import {conversationRemoved} from '@core/realtime/actions';
import {buildPage} from '@dev/testing/builders';
import {createTestStore, measureStoredBytes} from '@dev/testing/createTestStore';
import {buildActionCard, buildPostedAction} from '@dev/testing/operatorBuilders';

import {refreshWaitingApprovals, selectWaitingApprovals} from '..';

async function createStoreWithApprovals(actions) {
  const context = await createTestStore();
  context.transport.setHandler('GET /operator-actions/waiting', () => buildPage(actions));
  await context.store.dispatch(refreshWaitingApprovals());
  return context;
}

test('an approval leaves with its conversation', async () => {
  const otherAction = buildPostedAction({id: 'other', conversationId: 'yard'});
  const {store} = await createStoreWithApprovals([buildPostedAction(), otherAction]);

  store.dispatch(conversationRemoved({conversationId: 'dispatch'}));

  expect(selectWaitingApprovals(store.getState())).toEqual([otherAction]);
});

test('50 approvals with long cards are stored in under 1 MB', async () => {
  const card = buildActionCard({text: 'x'.repeat(25_000)});
  const actions = Array.from({length: 50}, (_action, index) =>
    buildPostedAction({id: `action-${index}`, card}),
  );

  const context = await createStoreWithApprovals(actions);

  expect(await measureStoredBytes(context, 'approvals')).toBeLessThan(1_000_000);
});
