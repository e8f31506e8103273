import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';

import {MultiSelectionSheet} from '../MultiSelectionSheet';
import {SelectionSheet} from '../SelectionSheet';

const SHEET_PROPS = {
  title: 'People',
  options: [
    {id: 'U1', title: 'José Peña', subtitle: 'Driver'},
    {id: 'U2', title: 'Aisha Bello', subtitle: 'Billing'},
  ],
  onClose: jest.fn(),
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SelectionSheet', () => {
  test('reports the pressed option', async () => {
    const onSelect = jest.fn();
    render(<SelectionSheet {...SHEET_PROPS} onSelect={onSelect} />);

    fireEvent.press(await screen.findByRole('radio', {name: /Aisha/}));

    await waitFor(() => expect(onSelect).toHaveBeenCalledWith('U2'));
  });

  test('filters without regard to case, accents or word order', async () => {
    render(<SelectionSheet {...SHEET_PROPS} onSelect={jest.fn()} />);

    fireEvent.changeText(await screen.findByRole('searchbox'), ' PENA  jose');

    expect(await screen.findByRole('radio')).toHaveTextContent(/José Peña/);
  });

  test('does not filter when the caller handles the query', async () => {
    render(<SelectionSheet {...SHEET_PROPS} onSelect={jest.fn()} onQueryChange={jest.fn()} />);

    fireEvent.changeText(await screen.findByRole('searchbox'), 'unrelated');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  test('says when nothing matches', async () => {
    render(<SelectionSheet {...SHEET_PROPS} onSelect={jest.fn()} />);

    fireEvent.changeText(await screen.findByRole('searchbox'), 'unrelated');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});

describe('MultiSelectionSheet', () => {
  test('keeps selected options that the query hides', async () => {
    const onConfirm = jest.fn();
    render(
      <MultiSelectionSheet {...SHEET_PROPS} initialSelectedIds={['U1']} onConfirm={onConfirm} />,
    );

    fireEvent.changeText(await screen.findByRole('searchbox'), 'aisha');
    fireEvent.press(await screen.findByRole('checkbox'));
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(['U1', 'U2']));
  });

  test('disables only unselected options at maxCount', async () => {
    render(
      <MultiSelectionSheet
        {...SHEET_PROPS}
        initialSelectedIds={['U1']}
        maxCount={1}
        onConfirm={jest.fn()}
      />,
    );

    expect(await screen.findByRole('checkbox', {name: /Aisha/})).toBeDisabled();
    expect(screen.getByRole('checkbox', {name: /José/})).toBeEnabled();
  });
});
