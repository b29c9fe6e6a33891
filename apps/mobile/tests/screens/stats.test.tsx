import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';
import { runEnding, sessionOn, TODAY } from '../../../../testing/histories';
import { PALETTES } from '../../src/constants/theme';
import {
  choose,
  control,
  deleteRow,
  expectNoText,
  expectText,
  goTo,
  iconsIn,
  namesOf,
  open,
  tap,
} from '../support/phone';

test("one activity's story counts, compares, and links to that month of History", async () => {
  const sessions = [
    ...runEnding('2026-12-05', 8, { activities: ['walked'], mood: 'energized' }),
    ...runEnding('2026-12-07', 2, { activities: ['walked'], mood: 'calm' }),
    ...runEnding('2026-12-09', 2, { mood: 'energized' }),
    ...runEnding('2026-12-16', 7, { mood: 'focused' }),
    sessionOn(TODAY, { activities: ['walked'], mood: 'calm' }),
  ];
  await open({ sessions, premium: true });
  await goTo('Stats');
  await choose('Walked');
  expectText('1 of 1 session · 7 in December');
  expectText('After walking you felt focused 0% of the time, against 78% without.');
  expect(screen.getByLabelText('Focused: 0% with it, 78% without it')).toBeOnTheScreen();
  for (const text of ['Across all mornings with a mood', '11 sessions with walking', '9 without'])
    expectText(text);
  await tap('Previous month');
  await tap('Previous month');
  expectText('3 of 3 sessions');
  await tap('Next month');
  expectText('7 of 16 sessions · 3 in November');
  expectText(/focused 0%/);
  for (const other of ['All', 'Read']) {
    await tap('See Walked in History');
    expect(control('radio', 'Walked')).toBeChecked();
    expect(namesOf('session-row')[0]).toMatch(/^Monday, 7 December/);
    await choose(other);
    await goTo('Stats');
  }
  await goTo('History');
  expect(control('radio', 'Read')).toBeChecked();
});

test('days are named, mark today, and open their session; the two counts are told apart', async () => {
  const sessions = [
    sessionOn('2027-01-04', { plannedMinutes: 90, activities: ['read'] }),
    sessionOn('2027-01-05', { status: 'abandoned', note: 'The door bell' }),
  ];
  await open({ sessions, premium: true });
  await goTo('Stats');
  expect(namesOf('heatmap-day').slice(3, 7)).toEqual([
    'Monday, 4 January: complete, Read',
    'Tuesday, 5 January: ended early',
    'Wednesday, 6 January: no session, today',
    'Thursday, 7 January: to come',
  ]);
  for (const label of ['Completed: 1', 'Hours: 1½', 'Completion rate: 50%', 'Read: 1 of 2']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expectText('In 2 sessions: 1 completed, 1 ended early');
  await tap(/^Tuesday, 5 January/);
  expectText('The door bell');
});

test("months run from the first session's to this one", async () => {
  await open({ sessions: [sessionOn('2026-12-05'), sessionOn('2027-03-01')], premium: true });
  await goTo('Stats');
  expect(control('button', 'Next month')).toBeDisabled();
  await tap('Previous month');
  expectText('December 2026');
  expect(control('button', 'Previous month')).toBeDisabled();
  await deleteRow(1);
  await goTo('Stats');
  expectText('January 2027');
});

test.each([
  [
    2,
    4,
    'A comparison appears after 3 more mornings with walking and 1 more morning without walking.',
  ],
  [4, 5, 'A comparison appears after 1 more morning with walking.'],
  [5, 3, 'A comparison appears after 2 more mornings without walking.'],
  [5, 5, 'So far, no mood clearly goes with walking.'],
])('with %i calm walks and %i other calm mornings: %s', async (walks, others, sentence) => {
  const sessions = [
    ...runEnding('2026-11-20', walks, { mood: 'calm', activities: ['walked'] }),
    ...runEnding('2026-12-20', others, { mood: 'calm' }),
  ];
  await open({ sessions, premium: true });
  await goTo('Stats');
  await choose('Walked');
  expectText(sentence);
  expect(screen.queryAllByText('100%')).toHaveLength(walks < 5 ? 0 : others < 5 ? 1 : 2);
});

test('a session whose day has not come is in no figure', async () => {
  const sessions = ['2027-06-15', '2027-06-20'].map((day) =>
    sessionOn(day, { activities: ['read'] }),
  );
  await open({ sessions, premium: true }, '2027-06-16T08:00Z');
  await goTo('Stats');
  await choose('Read');
  expectText('1 of 1 session');
  expectNoText(/in May/);
  for (const label of ['Completed: 1', 'Hours: 1', 'Read: 1 of 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a frozen day keeps its mark when an early end lights it', async () => {
  const walk = sessionOn('2027-01-05', { status: 'abandoned', activities: ['walked'] });
  const settings = { lastStreakCheckDate: '2027-01-05' };
  await open({ sessions: [sessionOn('2027-01-04'), walk], premium: true, settings });
  await goTo('Stats');
  await choose('Walked');
  const day = control('button', 'Tuesday, 5 January: frozen, Walked');
  expect(iconsIn(day)).toEqual(['snowflake']);
});

test("an activity's row chooses it", async () => {
  await open({ sessions: runEnding(TODAY, 2, { activities: ['read'] }), premium: true });
  await goTo('Stats');
  await tap('Read: 2 of 2');
  expect(control('radio', 'Read')).toBeChecked();
  expectText(/^A comparison appears after 5 more mornings with reading/);
});

test('a month with no sessions gets one sentence, and one with no moods no empty bars', async () => {
  await open({ sessions: runEnding('2026-12-20', 2, { activities: ['read'] }), premium: true });
  await goTo('Stats');
  await choose('Read');
  expectText('No sessions in January 2027.');
  expectText('2 in December');
  expectNoText(/0 of 0|0 sessions/);
  await tap('Previous month');
  expectText('In 2 sessions');
  expectNoText(/0 of 0|0 sessions|No sessions in/);
});

test("the Paywall names an activity's moods among the benefits", async () => {
  await open();
  await goTo('Stats');
  await tap('Unlock');
  expectText('Moods that go with each activity');
});

test('each day of the month has a cell under its weekday, from Monday', async () => {
  await open({ premium: true });
  await goTo('Stats');
  const cells = screen
    .getAllByTestId('heatmap-day')
    .map(({ props }) => StyleSheet.flatten(props.style));
  expect(cells).toHaveLength(31);
  // January 2027 begins on a Friday.
  const places = cells.map(({ left, top, width, height }) => [
    Math.round(parseFloat(left) / parseFloat(width)),
    top / height,
  ]);
  expect([places[0], places[2], places[3], places[30]]).toEqual([
    [4, 0],
    [6, 0],
    [0, 1],
    [6, 4],
  ]);
});

test('a complete, a partial and an empty day each have a shade of their own', async () => {
  const sessions = [sessionOn('2027-01-01'), sessionOn('2027-01-02', { status: 'abandoned' })];
  await open({ sessions, premium: true });
  await goTo('Stats');
  const cells = screen.UNSAFE_getAllByType(Rect).filter(({ props }) => /%/.test(props.x));
  const { accent, tint } = PALETTES['lavender-dawn'];
  expect(cells.slice(0, 3).map(({ props }) => props.fill)).toEqual([accent, tint, 'none']);
});

test("a month's moods and insights show, and the insights only with enough to go on", async () => {
  const sessions = [
    ...runEnding('2026-12-06', 6, { mood: 'calm', activities: ['read', 'walked'] }),
    sessionOn('2026-12-07'),
    sessionOn('2026-12-08', { mood: 'focused' }),
    ...runEnding(TODAY, 4, { mood: 'calm', activities: ['read'] }),
  ];
  await open({ sessions, premium: true });
  await goTo('Stats');
  expectNoText(/Insights|Most common|Best day|Top activity/);
  await tap('Previous month');
  for (const label of ['Calm: 6 of 7', 'Focused: 1 of 7', 'Energized: 0 of 7']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expectText('Most common mood: Calm, with 6 sessions.');
  expectText('Best day of week: Tuesday, with 2 mornings.');
  expectText('Top activity: Read and Walked, with 6 sessions each.');
});
