import { createAppStore } from '@/store/createAppStore';
import { selectEntitlement, selectHasPro } from '@/store/entitlement';
import { buyPro, restorePurchase, syncEntitlement } from '@/store/purchases';
import { createFakeDependencies } from '@/test/support/fakes';

let dependencies;
let billing;
let store;

beforeEach(() => {
  dependencies = createFakeDependencies();
  billing = dependencies.billing;
  store = createAppStore(dependencies);
});

test.each([
  ['success', true],
  ['cancelled', false],
  ['pending', false],
  ['failed', false],
])('after the purchase result "%s", Pro is %s', async (result, expectedHasPro) => {
  billing.buy.mockResolvedValue(result);
  await store.dispatch(buyPro());
  expect(selectHasPro(store.getState())).toBe(expectedHasPro);
});

test('a rejected purchase is reported as failed', async () => {
  billing.buy.mockRejectedValue(new Error('Store connection lost'));
  expect(await store.dispatch(buyPro())).toBe('failed');
});

test('two concurrent purchases call the store once', async () => {
  await Promise.all([store.dispatch(buyPro()), store.dispatch(buyPro())]);
  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test('cached Pro counts in a build without billing', async () => {
  await store.dispatch(buyPro());
  expect(selectHasPro(createAppStore({ ...dependencies, billing: undefined }).getState())).toBe(
    true,
  );
});

test.each(['notFound', 'failed', 'cancelled'])(
  'the restore result "%s" does not revoke Pro',
  async (result) => {
    await store.dispatch(buyPro());
    billing.restore.mockResolvedValue(result);
    await store.dispatch(restorePurchase());
    expect(selectHasPro(store.getState())).toBe(true);
  },
);

test('a purchase approved after a restart unlocks Pro', async () => {
  billing.buy.mockResolvedValue('pending');
  await store.dispatch(buyPro());
  billing.restore.mockResolvedValue('success');

  const restartedStore = createAppStore(dependencies);
  await restartedStore.dispatch(syncEntitlement());

  expect(selectEntitlement(restartedStore.getState())).toMatchObject({
    pro: true,
    source: 'purchase',
  });
});

test('a declined purchase stops being pending', async () => {
  billing.buy.mockResolvedValue('pending');
  await store.dispatch(buyPro());
  await store.dispatch(syncEntitlement());
  expect(selectEntitlement(store.getState()).isPurchasePending).toBe(false);
});

test('a family entitlement unlocks Pro', async () => {
  billing.getFamilyEntitlement.mockResolvedValue(true);
  await store.dispatch(syncEntitlement());
  expect(selectEntitlement(store.getState())).toMatchObject({ pro: true, source: 'family' });
});

test('nothing is restored automatically without a pending purchase', async () => {
  await store.dispatch(syncEntitlement());
  expect(billing.restore).not.toHaveBeenCalled();
});
