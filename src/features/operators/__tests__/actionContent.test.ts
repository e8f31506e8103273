import {fireEvent, screen} from '@testing-library/react-native';

import {buildActionCard} from '@dev/testing/operatorBuilders';

import {renderActionCard} from './renderActionCard';

const COLUMNS = [
  {title: 'Invoice', isNumeric: false},
  {title: 'Days late', isNumeric: true},
  {title: 'Balance', isNumeric: true},
];

function renderCardContent(fields) {
  return renderActionCard({result: 'done', card: buildActionCard(fields)});
}

function buildTable(rowCount, omittedRowCount = 0) {
  const rows = Array.from({length: rowCount}, (_value, index) => ({
    cells: [`INV-${index + 1}`, '12', '$685.00'],
    detail: 'Marlow Tile',
    loadId: null,
    message: null,
  }));
  return {columns: COLUMNS, rows, omittedRowCount};
}

test('an amount of zero is shown', async () => {
  await renderCardContent({amountCents: 0});

  expect(screen.getByText('$0.00')).toBeOnTheScreen();
});

test('a step has its detail and an accessible name for its state', async () => {
  await renderCardContent({
    steps: [{title: 'Already charged', detail: 'Added on Monday', state: 'warning'}],
  });

  expect(screen.getByText('Added on Monday')).toBeOnTheScreen();
  expect(screen.getByLabelText('Warning')).toBeOnTheScreen();
});

test('the recipient and the exact text are shown', async () => {
  await renderCardContent({recipient: 'ap@bluefin.example', text: 'Your invoice is attached.'});

  expect(screen.getByText('To ap@bluefin.example')).toBeOnTheScreen();
  expect(screen.getByText('Your invoice is attached.')).toBeOnTheScreen();
});

test('only an attachment whose file exists can be opened', async () => {
  await renderCardContent({
    attachments: [
      {name: 'Invoice.pdf', fileId: null},
      {name: 'POD.pdf', fileId: 'file'},
    ],
  });

  expect(screen.getByText('Invoice.pdf')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveTextContent('POD.pdf');
});

test('a middle column is shown with its title above the detail', async () => {
  await renderCardContent({table: buildTable(1)});

  expect(screen.getByText('Days late: 12 Marlow Tile')).toBeOnTheScreen();
});

test('a long table shows its remaining rows on request', async () => {
  await renderCardContent({table: buildTable(8)});
  expect(screen.queryByText('INV-8')).toBeNull();

  fireEvent.press(screen.getByRole('button', {name: 'Show 2 more'}));

  expect(screen.getByText('INV-8')).toBeOnTheScreen();
});

test('a table counts the rows that the server omitted', async () => {
  await renderCardContent({table: buildTable(2, 14)});

  expect(screen.getByText('14 more not shown')).toBeOnTheScreen();
});
