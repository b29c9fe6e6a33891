import { act, screen } from '@testing-library/react-native';
import { AWKWARD_NOTE, DAY, runEnding, sessionOn, TODAY } from '../../../../testing/histories';
import {
  choose,
  control,
  editRow,
  expectNoText,
  expectText,
  open,
  relaunch,
  runToZero,
  stored,
  tap,
  tick,
  type,
} from '../support/phone';
import { setZone } from '../support/zoneDouble';

test('a usual morning is three taps, and the next check-in starts blank', async () => {
  await open({ sessions: [sessionOn('2027-01-05', { activities: ['stretched', 'read'] })] });
  await runToZero();
  await choose('Calm');
  await tap('Same as last time: Stretched, Read');
  await tap('Save');
  expect(control('button', /^Today is done.*Calm, Stretched, Read$/)).toBeOnTheScreen();
  await runToZero();
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

test('the draft survives a kill after each step, and Skip keeps ticks and note', async () => {
  await open();
  await runToZero();
  expect(screen.queryByText(/Same as last time/)).toBeNull();
  await tap('Save');
  expectText('Choose a mood to save. Skip keeps your activities and note without one.');
  expectText('How do you feel?');
  await choose('Focused');
  await relaunch();
  await tick('Walked');
  await relaunch();
  await type('Note', AWKWARD_NOTE);
  await relaunch(3 * DAY);
  expectText(/^Wednesday, 6 January, /);
  expectText('How did you feel?');
  expectText('Limit reached · 2,000 / 2,000');
  expect(control('radio', 'Focused')).toBeChecked();
  await tap('Skip mood');
  expectText('Milestone reached: 1 hour');
  expect(stored('sessions:2027-01')[0]).toMatchObject({
    mood: null,
    activities: ['walked'],
    note: AWKWARD_NOTE,
  });
});

test('Same as last time adds ticks and removes none', async () => {
  await open({ sessions: [sessionOn('2027-01-05', { activities: ['stretched', 'walked'] })] });
  await runToZero();
  await tick('Read');
  await tap('Same as last time: Stretched, Walked');
  await tap('Skip mood');
  expect(control('button', /^Today is done.*min, Stretched, Read, Walked$/)).toBeOnTheScreen();
});

test('each activity says when it was last done before this session, unless that was yesterday', async () => {
  const hints = () => screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityHint);
  await open(
    {
      sessions: [
        sessionOn('2026-12-20', { activities: ['walked'] }),
        sessionOn('2027-01-03', { activities: ['read', 'stretched'] }),
        sessionOn('2027-01-11', { activities: ['meditated'], status: 'abandoned' }),
        sessionOn('2027-01-13', { activities: ['stretched'] }),
      ],
    },
    '2027-01-14T06:00Z',
  );
  await runToZero();
  expect(hints()).toEqual([
    undefined,
    'Last done Monday',
    'Last done 3 Jan',
    'Last done 20 Dec 2026',
    undefined,
  ]);
  expectText('last done Monday');
  await tap('Skip');
  await editRow(1);
  expect(hints().filter(Boolean)).toEqual([]);
  expectNoText(/last done/);
});

test.each([
  ['ar-EG', '6:00 AM'],
  ['en-US', '6:00 AM'],
  ['de-DE', '6:00'],
])('with the locale %s, Check-in reads %s', async (locale, time) => {
  setZone('UTC', locale);
  await open({ sessions: [sessionOn('2027-01-05')] }, `${TODAY}T06:00Z`);
  await runToZero(45);
  expectText('45 screen-free minutes');
  expectText(`Today, ${time} · day 2 of your streak`);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:05', '12:05 PM'],
  ['13:05', '1:05 PM'],
])('on a 12-hour clock, %s reads %s', async (at, time) => {
  setZone('UTC', 'en-US');
  await open({}, `${TODAY}T${at}Z`);
  await runToZero();
  expectText(`Today, ${time} · day 1 of your streak`);
});

test('one mood is chosen at a time', async () => {
  await open();
  await runToZero();
  for (const mood of ['Calm', 'Focused', 'Energized']) {
    await choose(mood);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(mood);
  }
});

test('the note has a counter from 1,800 characters, and takes no more than 2,000', async () => {
  await open();
  await runToZero();
  await type('Note', 'a'.repeat(1799));
  expectNoText(/2,000/);
  await type('Note', 'a'.repeat(1800));
  expectText('1,800 / 2,000');
  await type('Note', 'a'.repeat(2001));
  await tap('Skip mood');
  expect(stored('sessions:2027-01')[0].note).toHaveLength(2000);
});

test('a change reported as one check-in closes does not land in the next', async () => {
  const sessions = runEnding('2027-01-05', 2);
  await open({ sessions, checkIn: sessions });
  const { onChangeText } = screen.getByLabelText('Note').props;
  await tap('Skip');
  await act(async () => onChangeText('Late'));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test.each([
  ['today', TODAY, undefined],
  ['two days ago', '2027-01-04', 'Last done Monday'],
  ['six days ago', '2026-12-31', 'Last done Thursday'],
  ['a week ago', '2026-12-30', 'Last done 30 Dec 2026'],
])('the hint of an activity last done %s', async (_, day, hint) => {
  await open({ sessions: [sessionOn(day, { activities: ['read'] })] }, `${TODAY}T09:00Z`);
  await runToZero();
  expect(control('checkbox', 'Read').props.accessibilityHint).toBe(hint);
});

test.each([
  ['a mood', () => choose('Calm')],
  ['a tick', () => tick('Read')],
  ['a note', () => type('Note', 'A bad night')],
])('Skip reads "Skip mood" once there is %s', async (_, enter) => {
  await open();
  await runToZero();
  expectText('Skip');
  await enter();
  expectText('Skip mood');
});
