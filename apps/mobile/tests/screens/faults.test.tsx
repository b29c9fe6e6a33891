import { screen } from '@testing-library/react-native';
import { DAY, runEnding } from '../../../../testing/histories';
import {
  choose,
  completeMorning,
  control,
  expectStreaks,
  expectText,
  goTo,
  open,
  phone,
  relaunch,
  tap,
  wait,
} from '../support/phone';

test('damaged text is reported and kept, and a new morning is recorded', async () => {
  const cut = JSON.stringify(runEnding('2027-01-05', 3)).slice(0, -20);
  await open({}, undefined, { 'morning:sessions:2027-01': cut });
  expectText(/couldn't be read \(sessions of January 2027\)/);
  await completeMorning();
  await relaunch();
  expectStreaks(1, 2);
  expect([...phone.disk.values.values()]).toContain(cut);
});

test('a newer format is left untouched', async () => {
  await open({ format: 2 });
  expectText('Please update the app');
  expect([...phone.disk.values]).toEqual([['morning:format', '2']]);
});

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

test('a slow purchase ignores a second tap, applies the wanted theme, and later lapses', async () => {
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
});

test('an unreachable service leaves premium on, and after 7 days the Paywall says so', async () => {
  await open({ premium: true, purchaseMode: 'unreachable' });
  await relaunch(3 * DAY);
  await goTo('Settings');
  expect(screen.queryAllByRole('radio', { name: /locked/ })).toEqual([]);
  await tap(/^Plan/);
  expectText("Can't verify purchase.");
});
