import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY, MINUTE, runEnding, storageEntries, TODAY } from '../../../../testing/histories';
import { contact, touch } from '../support/finger';
import {
  after,
  choose,
  control,
  expectNoText,
  expectStreaks,
  expectText,
  goTo,
  open,
  phone,
  relaunch,
  setAppState,
  start,
  stored,
  tap,
  wait,
} from '../support/phone';

const bringServiceBack = () => phone.disk.values.delete('morning:purchaseMode');

async function openPaywall() {
  await goTo('Settings');
  await tap(/^Plan/);
}

test.each(['fail', 'unreachable'])(
  'a purchase in mode %s changes nothing',
  async (purchaseMode) => {
    await open();
    await goTo('Stats');
    await tap('Unlock');
    phone.disk.values.set('morning:purchaseMode', JSON.stringify(purchaseMode));
    await tap('Buy');
    expectText(/^Couldn't/);
    await tap('Close');
    expect(control('button', 'Unlock')).toBeOnTheScreen();
  },
);

test('a slow purchase ignores a second tap, applies the wanted theme, and lapses with its one trial spent', async () => {
  await open({ purchaseMode: 'slow' });
  await goTo('Settings');
  await choose(/^Midnight/);
  await choose(/^Monthly, 7-day free trial/);
  await tap('Buy');
  expect(control('button', 'Buy')).toBeBusy();
  await tap('Buy');
  await wait(4000);
  expect(control('radio', 'Midnight')).toBeChecked();
  expectText('Monthly · trial until 13 Jan 2027');
  await relaunch(45 * DAY);
  await wait(4000);
  await goTo('Settings');
  expect(control('radio', 'Lavender Dawn')).toBeChecked();
  await tap('Plan: Free · Monthly ended 13 Feb 2027');
  expect(control('radio', /^Monthly/)).toHaveAccessibleName('Monthly, $2.99 for one month');
  expectText(/does not renew/);
});

test('an unreachable service leaves premium on, and after 7 days the Paywall says so', async () => {
  await open({ premium: true, purchaseMode: 'unreachable' });
  await relaunch(3 * DAY);
  await goTo('Settings');
  expect(screen.queryAllByRole('radio', { name: /locked/ })).toEqual([]);
  await tap(/^Plan/);
  expectText("Can't verify purchase.");
  await tap('Close');
  bringServiceBack();
  await tap(/^Plan/);
  expectNoText("Can't verify purchase.");
});

test('someone who never bought has nothing to verify', async () => {
  await open();
  phone.disk.values.set('morning:purchaseMode', '"unreachable"');
  await relaunch(8 * DAY);
  await openPaywall();
  expectText(/Couldn't reach the store/);
  expectNoText("Can't verify purchase.");
});

test('without prices there is no Buy, and a double tap on Try again only loads them', async () => {
  await open({ purchaseMode: 'unreachable' });
  await openPaywall();
  await tap('Try again');
  expectText(/Couldn't reach the store/);
  bringServiceBack();
  expectNoText('Buy');
  await touch(control('button', 'Try again'));
  await touch(control('button', 'Buy'));
  expect(stored('purchases')).toBeNull();
  expectNoText(/Couldn't/);
  expectText('Annual: 7-day free trial, then $19.99 for one year.');
  await tap('Buy');
  expectText('You have Annual, on trial until 13 Jan 2027');
});

test('Buy is disabled until the prices have come', async () => {
  await open();
  phone.disk.holdUp = () => after(200);
  await openPaywall();
  expect(control('button', 'Buy')).toBeDisabled();
  await wait(1000);
  expect(control('button', 'Buy')).toBeEnabled();
});

test('with a slow service, Restore and Buy each disable the other', async () => {
  await open({ purchaseMode: 'slow' });
  await openPaywall();
  await tap('Restore');
  expect(control('button', 'Buy')).toBeDisabled();
  await wait(3000);
  await choose(/^Lifetime/);
  await tap('Buy');
  expect(control('button', 'Restore')).toBeDisabled();
  await tap('Close');
  expect(control('button', 'Restore purchases')).toBeDisabled();
  await wait(3000);
  expectText('You have Lifetime, which never ends');
});

test('Monthly bought during Annual is added to its end, once', async () => {
  await open({ premium: { plan: 'annual', expiresAt: '2028-01-06T12:00:00.000Z' } });
  await openPaywall();
  expect(control('radio', /^Annual, Your plan/)).toBeChecked();
  await choose(/^Monthly/);
  expectText('Buy adds Monthly to the end of your plan: premium until 6 Feb 2028.');
  const { onClick } = control('button', 'Buy').props;
  const press = () => act(() => onClick({ ...contact(), target: 1, currentTarget: 1 }));
  press();
  await wait();
  press();
  await wait(1000);
  expectText('You have Monthly until 6 Feb 2028');
  expectText('Monthly · until 6 Feb 2028');
});

test('a plan bought during the trial follows it, in place of the first', async () => {
  await open();
  await openPaywall();
  await tap('Buy');
  await relaunch(2 * DAY);
  await openPaywall();
  await choose(/^Monthly/);
  expectText('Buy keeps your trial until 13 Jan 2027. Monthly follows it, in place of Annual.');
  await tap('Buy');
  await relaunch(10 * DAY);
  await goTo('Settings');
  expectText('Monthly · until 13 Feb 2027');
});

test('a Paywall reopened during a slow purchase holds its plan, and closes when it lands', async () => {
  await open({ purchaseMode: 'slow' });
  await openPaywall();
  await choose(/^Monthly/);
  await tap('Buy');
  await tap('Close');
  await choose(/^Midnight/);
  fireEvent.press(control('radio', /^Lifetime/));
  expect(control('radio', /^Monthly/)).toBeChecked();
  expect(control('button', 'Buy')).toBeBusy();
  await wait(4000);
  expect(control('radio', 'Midnight')).toBeChecked();
  expectText('Monthly · trial until 13 Jan 2027');
});

test('a late reply to an earlier question does not undo a purchase', async () => {
  await open({ premium: { plan: 'monthly', expiresAt: '2027-01-01T12:00:00.000Z' } });
  await openPaywall();
  phone.disk.holdUp = (_, key) => (key === 'morning:purchases' ? after(2000) : undefined);
  await setAppState('active');
  phone.disk.holdUp = () => undefined;
  await tap('Buy');
  await wait(3000);
  expectText('Annual · until 6 Jan 2028');
});

test('a purchase that could not be stored is not granted later', async () => {
  await open();
  await openPaywall();
  phone.disk.beforeWrite = () => 'fail';
  await tap('Buy');
  expectText(/Couldn't complete the purchase/);
  phone.disk.beforeWrite = () => 'ok';
  await tap('Restore');
  expectText('There is no purchase to restore.');
});

test('a freeze is spent on the cached entitlement, without waiting for the service', async () => {
  await open({ sessions: runEnding(TODAY, 2), premium: true, purchaseMode: 'unreachable' });
  await relaunch(2 * DAY);
  expectStreaks(2, 2);
});

test('a running session keeps its sound through a lapse', async () => {
  const expiresAt = new Date(`${TODAY}T06:15:00Z`).toISOString();
  await open({ premium: { plan: 'monthly', expiresAt }, settings: { soundId: 'forest' } });
  await start();
  await relaunch(20 * MINUTE);
  expect(phone.speaker.audible).toEqual(['forest']);
  await tap('End early');
  await tap('End session');
  expect(control('button', 'Sound: Rain')).toBeOnTheScreen();
});

test('a lifetime holder is offered nothing to buy', async () => {
  await open({ premium: true });
  await goTo('Settings');
  await tap('Plan: Lifetime');
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
  await tap('Done');
  expect(control('button', 'Plan: Lifetime')).toBeOnTheScreen();
});

test('Restore unlocks a purchase that the app had no word of', async () => {
  await open();
  await goTo('Settings');
  phone.disk.values.set(
    'morning:purchases',
    storageEntries({ premium: true })['morning:purchases'],
  );
  await tap('Restore purchases');
  expect(control('button', 'Plan: Lifetime')).toBeOnTheScreen();
});
