import { screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { DAY, MINUTE, runEnding, sessionAt, sessionOn, TODAY } from '../../../../testing/histories';
import {
  choose,
  completeMorning,
  control,
  deleteRow,
  expectNoText,
  expectStreaks,
  expectText,
  goTo,
  namesOf,
  open,
  relaunch,
  skip,
  start,
  tap,
  tick,
  wait,
} from '../support/phone';

const GENTLE_LINE = 'A new streak starts with your next morning.';
const LONGEST = 'You are on your longest streak.';

test('Home says what the app is for until a session is completed', async () => {
  await open({ sessions: [sessionOn('2027-01-05', { status: 'abandoned' })] });
  expectText(/first hour screen-free/);
  expectNoText(GENTLE_LINE);
  await completeMorning();
  expectNoText(/screen-free/);
});

test("today's card sums the day, and opens its first completed session", async () => {
  const sessions = [
    sessionOn(TODAY, { mood: 'focused', activities: ['walked'] }),
    sessionAt(TODAY, '08:00', { plannedMinutes: 45, mood: 'calm' }),
    sessionAt(TODAY, '10:00', { status: 'abandoned', activities: ['read'] }),
  ];
  await open({ sessions }, `${TODAY}T12:00Z`);
  await tap('Today is done, 105 min · 3 sessions, Read, Walked');
  expectText('6:00 · 60 minutes');
});

test('after only an early end the card invites activities', async () => {
  const dotRows = () => screen.queryAllByText('Meditated', { includeHiddenElements: true });
  await open();
  await start();
  skip(12 * MINUTE);
  await tap('End early');
  await tap('End session');
  expect(dotRows()).toHaveLength(0);
  expect(control('button', 'Ended early · 12 of 60 min')).toBeOnTheScreen();
  await tap('Add activities');
  await tick('Read');
  await tap('Save');
  await relaunch();
  expect(dotRows()).toHaveLength(1);
});

test('each day of the chart names its minutes and activities, and opens its session', async () => {
  await open({
    sessions: [sessionOn('2027-01-04', { activities: ['stretched', 'read'], note: 'Tea' })],
  });
  expect(namesOf('day-column').slice(-3)).toEqual([
    'Monday, 4 January: 60 minutes, Stretched, Read',
    'Tuesday, 5 January: 0 minutes',
    'Wednesday, 6 January: 0 minutes',
  ]);
  expect(screen.queryByRole('button', { name: /^Tuesday/ })).toBeNull();
  await tap(/^Monday, 4 January/);
  expectText('Tea');
});

test("a bar's height follows its minutes, up to 90", async () => {
  await open({
    sessions: [
      sessionOn('2027-01-04', { plannedMinutes: 45 }),
      sessionOn('2027-01-05', { plannedMinutes: 90 }),
      ...['04:00', '05:00'].map((at) => sessionAt(TODAY, at)),
    ],
  });
  const [half, full, over] = screen
    .UNSAFE_getAllByType(Rect)
    .slice(-3)
    .map(({ props }) => props.height);
  expect([2 * half, over]).toEqual([full, full]);
});

test('a frozen day is marked on chart and heatmap, and told of for one day', async () => {
  await open({ sessions: runEnding(TODAY, 4), premium: true });
  await relaunch(2 * DAY);
  await completeMorning();
  expectText(`A freeze covered Thursday, 7 January. ${LONGEST}`);
  await relaunch(DAY);
  expectNoText(/freeze/);
  expect(namesOf('day-column')).toContain('Thursday, 7 January: frozen');
  await goTo('Stats');
  expect(namesOf('heatmap-day')).toContain('Thursday, 7 January: frozen');
});

test('freezes that could not save the streak say which day had none left', async () => {
  await open({ sessions: runEnding('2027-01-30', 4), premium: true }, '2027-01-30T08:00Z');
  await relaunch(6 * DAY);
  expectStreaks(0, 4);
  const news =
    'Freezes covered Sunday 31 January, Monday 1 February and Tuesday 2 February. ' +
    'There was no freeze left for Wednesday 3 February.';
  expectText(`${news} ${GENTLE_LINE}`);
  await completeMorning();
  await relaunch();
  expectStreaks(1, 4);
  expectText(news);
});

test('a broken streak gets one gentle line until the next completed morning', async () => {
  await open({ sessions: runEnding('2027-01-05', 3) });
  expectNoText(GENTLE_LINE);
  await relaunch(9 * DAY);
  expectText(GENTLE_LINE);
  await completeMorning();
  expectNoText(GENTLE_LINE);
});

test('the streak card says what today means, and has no line with nothing to say', async () => {
  const line = () => screen.queryByTestId('streak-line');
  await open();
  expect(line()).toBeNull();
  await completeMorning();
  expect(line()).toBeNull();
  await relaunch(2 * DAY);
  await completeMorning();
  await relaunch(DAY);
  expectText('A full session today makes it 2.');
  await completeMorning();
  expect(line()).toBeNull();
});

test('a first streak is called the longest on each counted day', async () => {
  await open({ sessions: runEnding('2027-01-05', 6) });
  expectNoText(LONGEST);
  await completeMorning();
  expectText(LONGEST);
});

test('a streak is the longest on a tie and past it, though the earlier run has lost a day', async () => {
  const earlier = runEnding('2026-12-10', 5).slice(1);
  await open({
    sessions: [...earlier, ...runEnding('2027-01-05', 4)],
    settings: { bestStreak: 5 },
  });
  for (const streak of [5, 6]) {
    await completeMorning();
    expectStreaks(streak, streak);
    expectText(LONGEST);
    await relaunch(DAY);
  }
});

test('a break that a deletion made is not put down to the plan', async () => {
  await open({
    sessions: [sessionOn('2027-01-03'), sessionOn('2027-01-05')],
    premium: true,
    settings: { lastStreakCheckDate: '2027-01-03' },
  });
  await deleteRow();
  await goTo('Home');
  expectText(`A freeze covered Monday, 4 January. ${GENTLE_LINE}`);
});

test('a year after a break, Home says nothing of it', async () => {
  await open({ sessions: runEnding('2027-03-10', 4), premium: true }, '2027-03-10T08:00Z');
  await relaunch(365 * DAY);
  expectText(GENTLE_LINE);
});

test('End early names the stake, and the chart keeps the attempt', async () => {
  await open({ sessions: runEnding('2027-01-05', 8) });
  await start();
  skip(57 * MINUTE);
  await tap('End early');
  expectText('3 minutes are left. Reach zero for day 9 of your streak.');
  await tap('End session');
  expectText('A full session today makes it 9.');
  await relaunch(DAY);
  expect(namesOf('day-column')).toContain('Wednesday, 6 January: ended early');
});

test("End early says when the session's day already counts", async () => {
  await open({ sessions: runEnding(TODAY, 2) }, `${TODAY}T23:40Z`);
  await start();
  await tap('End early');
  expectText('60 minutes are left. Today already counts towards your streak.');
  skip(29 * MINUTE);
  await wait(MINUTE);
  expectText('30 minutes are left. Yesterday already counts towards your streak.');
});

test('an early end in its first minute is stored, and stays off Home', async () => {
  await open();
  await start();
  await tap('End early');
  await tap('End session');
  expectNoText(/Ended early/);
  expect(namesOf('day-column')).toContain('Wednesday, 6 January: 0 minutes');
  await goTo('History');
  expect(namesOf('session-row')).toEqual([expect.stringContaining('Ended early')]);
});

test('a length picked at night, with today done, holds for the next morning', async () => {
  await open({ sessions: runEnding(TODAY, 2) }, `${TODAY}T22:00Z`);
  await choose('90 min');
  skip(8 * 60 * MINUTE);
  await wait(MINUTE);
  await tap('Start');
  expectText('90:00');
});
