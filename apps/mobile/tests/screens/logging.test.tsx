import { screen } from '@testing-library/react-native';
import { AWKWARD_NOTE, DAY, runEnding, sessionOn, TODAY } from '../../../../testing/histories';
import {
  choose,
  control,
  expectStreaks,
  expectText,
  goTo,
  open,
  phone,
  press,
  relaunch,
  rows,
  runToZero,
  tap,
  tick,
  type,
} from '../support/phone';

test('a usual morning is three taps, and the next check-in starts blank', async () => {
  await open({ sessions: [sessionOn('2027-01-05', { activities: ['stretched', 'read'] })] });
  await runToZero();
  await choose('Calm');
  await tap('Same as last time: Stretched, Read');
  await tap('Save');
  expectText('Saved: Calm · Stretched, Read');
  await runToZero();
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

test('the draft survives a kill after each step, and Skip keeps ticks and note', async () => {
  await open();
  await runToZero();
  expect(screen.queryByText(/Same as last time/)).toBeNull();
  await tap('Save');
  expectText(/A mood is needed/);
  await choose('Focused');
  await relaunch();
  await tick('Walked');
  await relaunch();
  await type('Note', AWKWARD_NOTE);
  await relaunch(3 * DAY);
  expectText(/^Wednesday, 6 January, /);
  expectText('Limit reached · 2,000 / 2,000');
  expect(control('radio', 'Focused')).toBeChecked();
  await tap('Skip');
  expectText('Milestone reached: 1 hour');
  const [stored] = JSON.parse(phone.disk.values.get('morning:sessions:2027-01')!);
  expect(stored).toMatchObject({ mood: null, activities: ['walked'], note: AWKWARD_NOTE });
});

test('an edit asks before it is dropped, and reaches the filter once saved', async () => {
  await open({ sessions: [sessionOn(TODAY)] });
  await goTo('History');
  expectText('Add activities');
  await press(rows()[0]);
  await tick('Read');
  await tap('Back');
  await tap('Keep editing');
  await tap('Save');
  await choose('Read');
  expect(rows()).toHaveLength(1);
  await choose('Walked');
  expectText('No sessions with Walked yet.');
});

test('a discarded edit changes nothing', async () => {
  await open({ sessions: [sessionOn(TODAY, { note: 'Tea' })] });
  await goTo('History');
  await press(rows()[0]);
  await type('Note', 'Coffee');
  await tap('Back');
  await tap('Discard');
  expect(rows()[0]).toHaveTextContent(/Tea/);
});

test('deleting warns of a dropping streak and keeps the best one', async () => {
  await open({ sessions: runEnding(TODAY, 3) });
  await goTo('History');
  await press(rows()[1]);
  await tap('Delete');
  expectText(/drop from 3 to 1/);
  await tap('Delete session');
  await goTo('Home');
  expectStreaks(1, 3);
});

test('an activity in Stats opens to its moods and links to History', async () => {
  const sessions = [
    sessionOn(TODAY),
    ...runEnding('2027-01-05', 7, { activities: ['read'], mood: 'calm' }),
  ];
  await open({ sessions, premium: true });
  await goTo('Stats');
  await tap('Read: 5 of 6 sessions');
  expectText('Last done: Tuesday, 5 January');
  expectText('In December: 2 sessions');
  expectText('Calm 5 of 5');
  expectText('Top activity: Read, with 5 sessions.');
  for (const other of ['All', 'Walked']) {
    await tap('See Read in History');
    expect(control('radio', 'Read')).toBeChecked();
    await choose(other);
    await goTo('Stats');
  }
  await goTo('History');
  expect(control('radio', 'Walked')).toBeChecked();
});
