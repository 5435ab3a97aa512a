import { screen } from 'expo-router/testing-library';

import { ALL_PHRASES } from '@/services/content/phrases';
import { createFakeBilling } from '@/test/support/fakes';
import { flushUpdates, pressControl, renderApp } from '@/test/support/renderApp';

const proPhraseId = ALL_PHRASES.find((phrase) => phrase.isPro).id;

test.each([
  `/phrase/${proPhraseId}`,
  `/show/${proPhraseId}`,
  '/kanji/語',
  '/kana/が',
  '/kana/語',
  '/trace/語',
  '/learn/level/n4-1',
  '/learn/quiz/n4-1',
  '/learn/exam/hiragana',
  '/learn/practice/hiragana',
])('the link %s opens the Paywall for a free user', async (url) => {
  await renderApp(url);
  expect(screen).toHavePathname('/paywall');
});

test.each([
  ['success', 'Pro is unlocked'],
  ['cancelled', 'Buy for $9.99'],
  ['pending', 'Waiting for approval'],
  ['failed', 'Try again'],
])('the purchase result "%s" shows "%s"', async (result, expectedText) => {
  const { billing } = await renderApp('/paywall');
  billing.buy.mockResolvedValue(result);
  await pressControl('Buy for $9.99');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Continue after a purchase opens the linked content', async () => {
  await renderApp(`/phrase/${proPhraseId}`);
  await pressControl('Buy for $9.99');
  await pressControl('Continue');
  expect(screen).toHavePathname(`/phrase/${proPhraseId}`);
});

test('Continue after a purchase opens the tapped content', async () => {
  await renderApp('/learn');
  await pressControl('Exam');
  await pressControl('Buy for $9.99');
  await pressControl('Continue');
  expect(screen).toHavePathname('/learn/exam/hiragana');
});

test('an approval unlocks Pro while the Paywall is open', async () => {
  const { billing } = await renderApp('/paywall');
  billing.buy.mockResolvedValue('pending');
  await pressControl('Buy for $9.99');
  billing.restore.mockResolvedValue('success');
  await flushUpdates(5000);
  expect(screen.getByTestId('paywall-owned')).toBeOnTheScreen();
});

test.each([
  ['success', 'Purchase restored'],
  ['notFound', /No purchase was found/],
  ['failed', /Couldn’t reach the store/],
])('the restore result "%s" shows %s', async (result, expectedText) => {
  const { billing } = await renderApp('/settings');
  billing.restore.mockResolvedValue(result);
  await pressControl('Restore purchase');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a family entitlement is checked at launch', async () => {
  const billing = createFakeBilling();
  billing.getFamilyEntitlement.mockResolvedValue(true);
  await renderApp('/paywall', { billing });
  expect(screen.getByText('Pro is unlocked through family sharing')).toBeOnTheScreen();
});

test('Buy is offered when the price request fails', async () => {
  const billing = createFakeBilling();
  billing.getPrice.mockRejectedValue(new Error('Store connection lost'));
  await renderApp('/paywall', { billing });
  expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeEnabled();
});

test('a build without billing says so', async () => {
  await renderApp('/paywall', { billing: undefined });
  expect(screen.getByText('Purchases are not available in this build.')).toBeOnTheScreen();
});
