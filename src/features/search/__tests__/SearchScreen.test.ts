import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildFile, buildLoad, buildPage} from '@dev/testing/builders';
import {createErrorResponse} from '@dev/testing/createFakeTransport';

import {
  buildResult,
  flushDebounce,
  NO_COUNTS,
  pressControl,
  renderSearch,
  typeQuery,
} from './renderSearch';

/** Holds back the response to `slowQuery` until the returned function is called. */
function deferResponse(transport, slowQuery) {
  let releaseResponse;
  const release = new Promise(resolve => (releaseResponse = resolve));
  transport.setHandler('GET /search', async ({params}) => {
    if (params.q === slowQuery) {
      await release;
    }
    return buildPage([buildResult(`Found ${params.q}`)]);
  });
  return releaseResponse;
}

function expectLastRequest(transport, params) {
  return waitFor(() => expect(transport.listRequests('GET /search').at(-1).params).toEqual(params));
}

describe('results', () => {
  test('the previous results stay while the next query loads', async () => {
    const {transport} = await renderSearch();
    deferResponse(transport, 'chassis');
    await typeQuery('cha');
    await screen.findByText('Found cha');

    await typeQuery('chassis');
    await expectLastRequest(transport, {q: 'chassis', type: 'messages'});

    expect(screen.getByText('Found cha')).toBeOnTheScreen();
  });

  test('a late response does not replace newer results', async () => {
    const {transport} = await renderSearch();
    const releaseResponse = deferResponse(transport, 'cha');
    await typeQuery('cha');
    await typeQuery('chassis');
    await screen.findByText('Found chassis');

    releaseResponse();
    await flushDebounce();

    expect(screen.getByText(/^Found/)).toHaveTextContent('Found chassis');
  });

  test('the results of a cleared search do not return with the next one', async () => {
    const {transport} = await renderSearch();
    deferResponse(transport, 'pod');
    await typeQuery('chassis');
    await screen.findByText('Found chassis');

    await typeQuery('');
    await typeQuery('pod');

    expect(screen.queryByText('Found chassis')).toBeNull();
  });

  test('a count at the limit is shown as open-ended', async () => {
    const {transport} = await renderSearch();
    transport.setHandler('GET /search/counts', () => ({...NO_COUNTS, messages: 100}));

    await typeQuery('chassis');

    expect(await screen.findByText('Messages 99+')).toBeOnTheScreen();
  });

  test('the end of the list loads the next page', async () => {
    const {transport} = await renderSearch();
    transport.setHandler('GET /search', ({params}) =>
      params.cursor
        ? buildPage([buildResult('Page two')])
        : buildPage([buildResult('Page one')], 'next'),
    );
    await typeQuery('page');
    await screen.findByText('Page one');

    fireEvent(screen.getByTestId('search-results'), 'endReached');

    await waitFor(() => expect(screen.getAllByText(/^Page/)).toHaveLength(2));
  });

  test('a corrected typo is announced', async () => {
    const {transport} = await renderSearch();
    const page = {...buildPage([buildResult('detention')]), correctedQuery: 'detention'};
    transport.setHandler('GET /search', () => page);

    await typeQuery('detension');

    expect(await screen.findByText(/Showing results for “detention”/)).toBeOnTheScreen();
  });

  test('an empty tab leads to a tab that has results', async () => {
    const {transport} = await renderSearch();
    transport.setHandler('GET /search', () => buildPage([]));
    transport.setHandler('GET /search/counts', () => ({...NO_COUNTS, files: 3}));
    await typeQuery('4471');

    await pressControl('button', 'See 3 files');

    expect(screen.getByRole('tab', {name: 'Files, 3 results'})).toBeSelected();
  });

  test('an invalid filter is named', async () => {
    const {transport} = await renderSearch();
    transport.setHandler('GET /search', () => createErrorResponse(422, 'search_from_invalid'));

    await typeQuery('from:nobody');

    expect(await screen.findByText(/Nobody matches the from: filter/)).toBeOnTheScreen();
  });

  test('Retry repeats a failed search', async () => {
    const {transport} = await renderSearch();
    transport.setHandler('GET /search', () => createErrorResponse(500, 'internal_error'));
    await typeQuery('pod');
    await screen.findByText('Search didn’t finish');
    transport.setHandler('GET /search', () => buildPage([buildResult('POD is in')]));

    await pressControl('button', 'Retry');

    expect(await screen.findByText('POD is in')).toBeOnTheScreen();
  });

  test.each([
    ['Conversation', {}, {conversationId: 'dispatch', messageId: 'message-1'}],
    ['Thread', {source: {parentId: 'parent'}}, {parentId: 'parent', messageId: 'message-1'}],
    [
      'LoadDetail',
      {id: 'L1', type: 'loads', load: buildLoad({stuckReason: 'Seal 88213'})},
      {loadId: 'L1'},
    ],
    [
      'FileViewer',
      {id: 'F1', type: 'files', file: buildFile(), pageNumber: 3},
      {fileId: 'F1', pageNumber: 3},
    ],
  ])('a result opens the %s screen', async (name, fields, params) => {
    const {transport, navigation} = await renderSearch();
    transport.setHandler('GET /search', () => buildPage([buildResult('Seal 88213', fields)]));
    await typeQuery('88213');

    await pressControl('button', /Seal 88213/);

    expect(navigation.getCurrentRoute()).toMatchObject({name, params});
  });

  test('a result that was deleted at its source is gone after Back', async () => {
    const {transport, navigation} = await renderSearch();
    await typeQuery('pod');
    await pressControl('button', /Found pod/);
    transport.setHandler('GET /search', () => buildPage([]));

    await act(async () => navigation.goBack());

    expect(await screen.findByText('No messages found')).toBeOnTheScreen();
  });

  test('a matching channel opens from above the messages', async () => {
    const {transport, navigation} = await renderSearch();
    const channel = {id: 'dispatch', name: 'dispatch', visibility: 'public', linkType: 'none'};
    transport.setHandler('GET /search/suggestions', () => ({channels: [channel], people: []}));
    await typeQuery('disp');

    await pressControl('button', 'Open dispatch');

    expect(navigation.getCurrentRoute().params).toEqual({conversationId: 'dispatch'});
  });
});

describe('filters', () => {
  test('a picked person is sent by id', async () => {
    const {transport} = await renderSearch();

    await pressControl('button', 'From');
    await pressControl('radio', /Luis Ortega/);

    await screen.findByText('From Luis Ortega');
    await expectLastRequest(transport, {q: '', filters: 'from:"luis"', type: 'messages'});
  });

  test('a suggestion replaces the typed filter with a chip', async () => {
    await renderSearch();
    await typeQuery('pod from:lu');

    await pressControl('button', 'Add filter From Luis Ortega');

    expect(screen.getByRole('searchbox').props.value).toBe('pod ');
    expect(screen.getByText('From Luis Ortega')).toBeOnTheScreen();
  });

  test('an unfinished date gets a suggestion and no warning', async () => {
    const {transport} = await renderSearch();
    transport.setHandler('GET /search', () => createErrorResponse(422, 'search_on_invalid'));
    await typeQuery('on:x');
    await screen.findByText(/needs a date/);

    await typeQuery('on:ye');

    expect(screen.getByText('On yesterday')).toBeOnTheScreen();
    expect(screen.queryByText(/needs a date/)).toBeNull();
  });

  test('pressing a chip again removes its filter', async () => {
    const {transport} = await renderSearch();
    await pressControl('button', 'Threads');
    await typeQuery('pod');

    await pressControl('button', 'Remove filter Threads');

    await expectLastRequest(transport, {q: 'pod', type: 'messages'});
  });

  test('each tab offers its own filters', async () => {
    await renderSearch();

    await pressControl('tab', 'Files');

    expect(screen.getByRole('button', {name: 'Kind'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Has file'})).toBeNull();
  });

  test('a picked filter stays visible on a tab that does not offer it', async () => {
    await renderSearch();
    await pressControl('button', 'Threads');

    await pressControl('tab', /^Files/);

    expect(screen.getByRole('button', {name: 'Remove filter Threads'})).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  async function submitAndClear(text) {
    await typeQuery(text);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    await typeQuery('');
  }

  test('a submitted search can be repeated', async () => {
    await renderSearch();
    await submitAndClear('pod');

    await pressControl('button', 'pod');

    expect(await screen.findByText('Found pod')).toBeOnTheScreen();
  });

  test('typing alone records nothing', async () => {
    await renderSearch();

    await typeQuery('po');
    await typeQuery('');

    expect(screen.queryByText('Recent searches')).toBeNull();
  });

  test('a search can be removed', async () => {
    await renderSearch();
    await submitAndClear('pod');

    await pressControl('button', 'Remove recent search pod');

    expect(screen.queryByText('Recent searches')).toBeNull();
  });
});
