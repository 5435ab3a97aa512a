import { createAppStore } from '@/store/createAppStore';
import { collectDailyStamp, selectStamps } from '@/store/stamps';
import { createFakeDependencies } from '@/test/support/fakes';

let dependencies;
let store;

function openTipsAt(localTime) {
  dependencies.clock.setTime(localTime);
  return store.dispatch(collectDailyStamp());
}

function getCollectionDates() {
  return Object.values(selectStamps(store.getState())).map((stamp) => stamp.collectedAt);
}

beforeEach(() => {
  dependencies = createFakeDependencies();
  dependencies.clock.setTime('2027-01-08T23:50:00');
  store = createAppStore(dependencies);
});

test.each([
  ['2027-01-08T23:59:59', 0],
  ['2027-01-09T00:00:00', 1],
  ['2027-02-06T12:00:00', 29],
  ['2027-02-07T12:00:00', 0],
  ['2026-12-25T12:00:00', 0],
])('at %s the tip index is %d', (localTime, expectedIndex) => {
  expect(openTipsAt(localTime).dayIndex).toBe(expectedIndex);
});

test('reopening on the same day collects no second stamp', () => {
  openTipsAt('2027-01-09T08:00:00');
  openTipsAt('2027-01-09T22:00:00');
  expect(getCollectionDates()).toEqual(['2027-01-09']);
});

test('a repeated tip keeps its first stamp', () => {
  openTipsAt('2027-01-08T23:55:00');
  openTipsAt('2027-02-07T12:00:00');
  expect(getCollectionDates()).toEqual(['2027-01-08']);
});

test('crossing the date line eastward neither removes nor duplicates a stamp', () => {
  openTipsAt('2027-01-09T20:00:00');
  openTipsAt('2027-01-10T01:00:00');
  openTipsAt('2027-01-09T13:00:00');
  openTipsAt('2027-01-10T09:00:00');
  expect(getCollectionDates()).toEqual(['2027-01-09', '2027-01-10']);
});

test('the install date survives a later restart', () => {
  dependencies.clock.setTime('2027-01-11T09:00:00');
  expect(createAppStore(dependencies).dispatch(collectDailyStamp()).dayIndex).toBe(3);
});
