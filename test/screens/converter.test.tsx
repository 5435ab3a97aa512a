import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '@/test/support/renderApp';

function typeAmount(text) {
  fireEvent.changeText(screen.getByTestId('converter-input'), text);
}

test('yen converts at the fetched rate', async () => {
  await renderApp('/converter');
  typeAmount('1350');
  expect(screen.getByTestId('converter-result')).toHaveTextContent('$9.05');
});

test('swapping converts to whole yen', async () => {
  await renderApp('/converter');
  typeAmount('10');
  await pressControl('Swap direction');
  expect(screen.getByTestId('converter-result')).toHaveTextContent('¥1,493');
});

test.each([
  ['12,50', /Use digits only/],
  ['100000000', 'The largest amount is 99,999,999.'],
])('the amount "%s" is refused with its cause', async (text, expectedMessage) => {
  await renderApp('/converter');
  typeAmount(text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a build without a rate source labels its rates approximate', async () => {
  await renderApp('/converter', { rateSource: undefined });
  expect(screen.getByText(/approximate/)).toBeOnTheScreen();
});
