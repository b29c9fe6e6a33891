import { screen } from '@testing-library/react-native';
import { runEnding, sessionOn, TODAY } from '../../../../testing/histories';
import {
  choose,
  control,
  expectText,
  goTo,
  namesOf,
  open,
  rows,
  runToZero,
  tap,
  tick,
} from '../support/phone';

const topRow = () => namesOf('session-row')[0];

test('the filter and Go to month are hidden while there are no sessions', async () => {
  await open();
  await goTo('History');
  expect(screen.queryAllByRole('radio')).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Go to month' })).toBeNull();
});

test('a new morning is on top, whatever filter History was left on', async () => {
  await open({ sessions: [sessionOn('2027-01-05', { activities: ['walked'] })] });
  await goTo('History');
  await choose('Walked');
  await goTo('Home');
  await runToZero();
  await tick('Read');
  await tap('Skip');
  await goTo('History');
  expect(topRow()).toBe('Wednesday, 6 January 2027, 60 minutes, Read');
});

test('a row shows its start time, and its preview skips blank lines', async () => {
  await open({ sessions: [sessionOn(TODAY, { note: '\n\nFrost\r\n \r\n\nTea' })] });
  await goTo('History');
  expectText('6:00 · 60 min');
  expect(screen.getByText(/^Frost/).props.children).toMatch(/^Frost\r?\nTea$/);
});

test('Go to month lists the months under the filter, offers the later ones, and the tab returns', async () => {
  const walked = { activities: ['walked' as const] };
  await open({
    sessions: [
      ...runEnding('2019-03-10', 2, walked),
      sessionOn('2024-07-01'),
      sessionOn('2026-03-05', walked),
      sessionOn('2027-01-05', walked),
    ],
  });
  await goTo('History');
  await choose('Walked');
  await tap('Go to month');
  expect(screen.queryByRole('button', { name: /^July 2024/ })).toBeNull();
  await tap('March 2019, 2 sessions');
  expect(rows()).toHaveLength(2);
  expectText('2 sessions');
  await tap('Show March 2026');
  expect(topRow()).toMatch(/5 March 2026/);
  await goTo('History');
  expect(topRow()).toMatch(/5 January 2027/);
  expect(control('radio', 'Walked')).toBeChecked();
});
