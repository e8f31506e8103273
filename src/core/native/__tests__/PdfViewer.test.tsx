import {fireEvent, render, screen} from '@testing-library/react-native';

import {PdfViewer} from '../PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer(initialPage = 1) {
  const handlers = {onPageChange: jest.fn(), onError: jest.fn()};
  render(<PdfViewer uri="file:///1.pdf" initialPage={initialPage} {...handlers} />);
  return handlers;
}

test.each([
  [2, 2],
  [9, 3],
])('loading 3 pages at initialPage=%d reports page %d', (initialPage, expectedPage) => {
  const {onPageChange} = renderViewer(initialPage);

  fireEvent(screen.root, 'loadComplete', 3);

  expect(onPageChange).toHaveBeenCalledWith(expectedPage, 3);
});

test.each([
  ['Password required or incorrect password.', 'password_protected'],
  ['Load pdf failed. path=/1.pdf', 'unreadable'],
])('the error "%s" is reported as %s', (message, expectedReason) => {
  const {onError} = renderViewer();

  fireEvent(screen.root, 'error', new Error(message));

  expect(onError).toHaveBeenCalledWith(expectedReason);
});
