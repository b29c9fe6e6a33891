import { screen } from '@testing-library/react-native';
import { DAY, MINUTE, runEnding, TODAY } from '../../../../testing/histories';
import {
  choose,
  control,
  expectStreaks,
  expectText,
  goTo,
  open,
  phone,
  relaunch,
  start,
  tap,
  wait,
} from '../support/phone';

test.each(['fail', 'unreachable'])(
  'a purchase in mode %s changes nothing',
  async (purchaseMode) => {
    await open({ purchaseMode });
    await goTo('Stats');
    await tap('Unlock');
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
  await tap(/^Plan/);
  expect(control('radio', /^Monthly/)).toHaveAccessibleName('Monthly, $2.99 a month');
});

test('an unreachable service leaves premium on, and after 7 days the Paywall says so', async () => {
  await open({ premium: true, purchaseMode: 'unreachable' });
  await relaunch(3 * DAY);
  await goTo('Settings');
  expect(screen.queryAllByRole('radio', { name: /locked/ })).toEqual([]);
  await tap(/^Plan/);
  expectText("Can't verify purchase.");
});

test('closing the Paywall during a slow purchase applies nothing', async () => {
  await open({ purchaseMode: 'slow' });
  await goTo('Settings');
  await choose(/^Midnight/);
  await tap('Buy');
  await tap('Close');
  await wait(4000);
  expect(control('radio', 'Midnight')).not.toBeChecked();
});

test('a freeze is spent on the cached entitlement, without waiting for the service', async () => {
  await open({ sessions: runEnding(TODAY, 2), premium: true, purchaseMode: 'unreachable' });
  await relaunch(2 * DAY);
  expectStreaks(2, 2);
});

test('a running session keeps its sound through a lapse', async () => {
  const expiresAt = new Date(`${TODAY}T06:15:00`).toISOString();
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
