import {screen, waitFor} from '@testing-library/react-native';

import {buildFile, buildLoad, buildPage, buildSession, buildUser} from '@dev/testing/builders';
import {createErrorResponse} from '@dev/testing/createFakeTransport';
import {pressButton, pressControl} from '@dev/testing/pressControl';
import {renderScreen} from '@dev/testing/renderWithProviders';
import {selectOutboxItems} from '@features/outbox';

import {createLoadServer} from './createLoadServer';

test('the conversation list marks the channel of a stuck load', async () => {
  const load = buildLoad({status: 'stuck'});
  const transport = createLoadServer([load], {channel: {linkType: 'load', linkId: load.id}});

  await renderScreen('Tabs', {screen: 'Conversations'}, {transport});

  expect(await screen.findByRole('button', {name: /load is stuck/})).toBeOnTheScreen();
});

describe('the Loads tab', () => {
  test('a filter opened from Home has a chip with the length of its list', async () => {
    const transport = createLoadServer([buildLoad({atRisk: true}), buildLoad({id: 'L1002'})]);

    await renderScreen('Tabs', {screen: 'Loads', params: {filter: 'atRisk'}}, {transport});

    expect(await screen.findByRole('radio', {name: 'At risk 1'})).toBeChecked();
    expect(await screen.findAllByText(/^DR-/)).toHaveLength(1);
  });

  test('a driver starts on All, where their own load is marked', async () => {
    const transport = createLoadServer([buildLoad({driverId: 'luis'})]);
    const session = buildSession({user: buildUser({id: 'luis', role: 'driver'})});

    await renderScreen('Tabs', {screen: 'Loads'}, {transport, session});

    expect(await screen.findByText('Your load')).toBeOnTheScreen();
  });

  test('an old sync is reported as a platform outage, with its age', async () => {
    const syncedAt = new Date(Date.now() - 3.5 * 3_600_000).toISOString();
    const transport = createLoadServer([buildLoad({status: 'stuck'})], {syncedAt});

    await renderScreen('Tabs', {screen: 'Loads'}, {transport});

    expect(await screen.findByText('Updated 3 h ago')).toBeOnTheScreen();
    expect(screen.getByText(/Loads may be out of date/)).toBeOnTheScreen();
  });

  test('a failed first request offers Retry', async () => {
    const {transport} = await renderScreen('Tabs', {screen: 'Loads'});
    await screen.findByText(/Can’t reach Outgate/);
    transport.setHandler('GET /loads', () => buildPage([]));

    await pressButton(/Retry|Try again/);

    expect(await screen.findByText('No current loads')).toBeOnTheScreen();
  });
});

describe('load detail', () => {
  async function renderDetail(options = {}) {
    const transport = createLoadServer([buildLoad()], options);
    const context = await renderScreen('LoadDetail', {loadId: 'L1001'}, {transport});
    await screen.findByText('No POD');
    return context;
  }

  async function addDocument({filePicker}, name) {
    const file = {uri: 'file:///tmp/1', name, mime: 'application/pdf', sizeBytes: 10};
    filePicker.result = {status: 'picked', files: [file]};
    await pressButton('Add');
    await pressButton(/Choose a document/);
  }

  test('the container number is copied without spaces', async () => {
    const {services} = await renderDetail();

    await pressButton('Copy container number');

    expect(services.clipboard.copiedTexts).toEqual(['MSKU1234565']);
  });

  test('the checklist names only the missing paperwork as missing', async () => {
    await renderDetail({files: [buildFile({kind: 'bol'})]});

    expect(screen.getByText('No invoice')).toBeOnTheScreen();
    expect(screen.queryByText('No BOL')).toBeNull();
  });

  test('a file whose name suggests no kind is queued with the chosen one', async () => {
    const {services, store} = await renderDetail();
    await addDocument(services, 'scan.pdf');

    await pressControl('radio', /Proof of delivery/);

    await waitFor(() =>
      expect(selectOutboxItems(store.getState())).toMatchObject([
        {loadId: 'L1001', attachments: [{kind: 'pod'}]},
      ]),
    );
  });

  test('a file is kept after its kind menu is closed by mistake', async () => {
    const {services, store} = await renderDetail();
    await addDocument(services, 'scan.pdf');

    await pressButton('Close');
    await pressButton('Choose a kind');
    await pressControl('radio', /Proof of delivery/);

    await waitFor(() => expect(selectOutboxItems(store.getState())).toHaveLength(1));
  });

  test('a file is not sent after the user confirms discarding it', async () => {
    const {services, store} = await renderDetail();
    await addDocument(services, 'scan.pdf');

    await pressButton('Close');
    await pressButton('Discard');

    expect(selectOutboxItems(store.getState())).toEqual([]);
  });

  test('an invoice is not queued before its audience is confirmed', async () => {
    const {services, store} = await renderDetail();

    await addDocument(services, 'invoice.pdf');

    expect(await screen.findByText('Everyone at Baymark Drayage can see this')).toBeOnTheScreen();
    expect(selectOutboxItems(store.getState())).toEqual([]);
  });

  test('an unknown load is reported as unavailable', async () => {
    const transport = createLoadServer([]);
    transport.setHandler('GET /loads/L9', () => createErrorResponse(404, 'not_found'));

    await renderScreen('LoadDetail', {loadId: 'L9'}, {transport});

    expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
  });
});
