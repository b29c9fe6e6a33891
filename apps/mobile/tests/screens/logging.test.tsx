import { screen } from '@testing-library/react-native';
import { AWKWARD_NOTE, DAY, runEnding, sessionOn, TODAY } from '../../../../testing/histories';
import {
  choose,
  control,
  editRow,
  expectNoText,
  expectStreaks,
  expectText,
  goTo,
  open,
  phone,
  press,
  relaunch,
  rows,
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

test('Same as last time adds ticks and removes none', async () => {
  await open({ sessions: [sessionOn('2027-01-05', { activities: ['stretched', 'walked'] })] });
  await runToZero();
  await tick('Read');
  await tap('Same as last time: Stretched, Walked');
  await tap('Skip');
  expect(control('button', /^Today is done.*min, Stretched, Read, Walked$/)).toBeOnTheScreen();
});

test('each activity says when it was last done before this session', async () => {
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
    'Last done yesterday',
    'Last done Monday',
    'Last done 3 Jan',
    'Last done 20 Dec 2026',
    undefined,
  ]);
  expectText('yesterday');
  await tap('Skip');
  await editRow(1);
  expect(hints()[0]).toBe('Last done 3 Jan');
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

test('a session opens for reading, with its whole note selectable', async () => {
  await open({
    sessions: [sessionOn(TODAY, { mood: 'calm', activities: ['read'], note: AWKWARD_NOTE })],
  });
  await goTo('History');
  await press(rows()[0]);
  for (const text of ['Wednesday, 6 January', '6:00 · 60 minutes', 'Calm', 'Read'])
    expectText(text);
  expect(screen.getByText(/終$/).props).toMatchObject({ children: AWKWARD_NOTE, selectable: true });
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('an edit asks before it is dropped, and reaches the filter once saved', async () => {
  await open({ sessions: [sessionOn(TODAY)] });
  await editRow();
  await tick('Read');
  await tap('Cancel');
  await tap('Keep editing');
  await tap('Save');
  expectText('Changes saved');
  expect(control('button', 'Edit')).toBeOnTheScreen();
  await tap('Back');
  await choose('Read');
  expect(rows()).toHaveLength(1);
  await choose('Walked');
  expectText('No sessions with Walked yet.');
});

test('an edit is back after a kill, and a discarded one changes nothing', async () => {
  const session = sessionOn('2026-11-02', { note: 'Tea' });
  await open({ sessions: [session] });
  await editRow();
  await type('Note', 'Coffee');
  await relaunch();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Coffee');
  await tap('Cancel');
  await tap('Discard');
  expectText('Tea');
  await relaunch();
  expectText('Your morning');
  expect(stored('sessions:2026-11')).toEqual([session]);
});

test('saving no change says and writes nothing, and no toast lies over another entry', async () => {
  await open({ sessions: runEnding(TODAY, 2) });
  await editRow();
  phone.disk.calls = [];
  await tap('Save');
  expectNoText('Changes saved');
  expect(phone.disk.calls).toEqual([]);
  await tap('Add activities');
  await tick('Read');
  await tap('Save');
  await tap('Back');
  await press(rows()[1]);
  expectNoText('Changes saved');
});

test.each([
  [[], 1],
  [['walked'], 0],
])(
  'an edit of a session with activities %j offers Same as last time %i times',
  async (activities, count) => {
    await open({
      sessions: [
        sessionOn('2027-01-05', { activities: ['read'] }),
        sessionOn(TODAY, { activities }),
      ],
    });
    await editRow();
    expect(screen.queryAllByText(/Same as last time/)).toHaveLength(count);
  },
);

test('deleting warns of a dropping streak and keeps the best one', async () => {
  await open({ sessions: runEnding(TODAY, 3) });
  await goTo('History');
  await press(rows()[1]);
  await tap('Delete');
  expectText(/Tuesday, 5 January.*drop from 3 to 1/);
  await tap('Delete session');
  await goTo('Home');
  expectStreaks(1, 3);
});
