import {screen} from '@testing-library/react-native';

import {renderWithProviders} from '@dev/testing/renderWithProviders';

import {AppText} from '../AppText';

const TEXT = 'Invoice for DR-1021';

test('a reference cannot wrap, and a screen reader gets the original text', async () => {
  await renderWithProviders(<AppText>{TEXT}</AppText>);

  expect(screen.getByLabelText(TEXT)).toHaveTextContent('Invoice for DR\u20111021');
});

test('selectable text is unchanged, because the system copies what it shows', async () => {
  await renderWithProviders(<AppText selectable>{TEXT}</AppText>);

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});
