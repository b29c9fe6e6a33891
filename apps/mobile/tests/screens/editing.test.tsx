import { act, screen } from '@testing-library/react-native';
import {
  AWKWARD_NOTE,
  runEnding,
  sessionAt,
  sessionOn,
  TODAY,
} from '../../../../testing/histories';
import {
  choose,
  control,
  editRow,
  expectNoText,
  expectStreaks,
  expectText,
  goTo,
  namesOf,
  open,
  phone,
  press,
  relaunch,
  rows,
  stored,
  tap,
  tick,
  type,
  wait,
} from '../support/phone';

const RESTORED = 'You have unsaved changes from last time.';

test('a session opens for reading, with its whole note', async () => {
  await open({
    sessions: [sessionOn(TODAY, { mood: 'calm', activities: ['read'], note: AWKWARD_NOTE })],
  });
  await goTo('History');
  await press(rows()[0]);
  for (const text of ['Wednesday, 6 January', '6:00 · 60 minutes', 'Calm', 'Read'])
    expectText(text);
  expect(screen.getByText(/終$/).props.children).toBe(AWKWARD_NOTE);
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
  expectNoText(RESTORED);
  await relaunch();
  expectText(RESTORED);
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

test('deleting can be refused, warns of a dropping streak and keeps the best one', async () => {
  await open({ sessions: runEnding(TODAY, 3) });
  await goTo('History');
  await press(rows()[1]);
  await tap('Delete');
  await tap('Keep session');
  expect(stored('sessions:2027-01')).toHaveLength(3);
  await tap('Delete');
  expectText(/Tuesday, 5 January.*drop from 3 to 1/);
  await tap('Delete session');
  await goTo('Home');
  expectStreaks(1, 3);
});

test('an edit and a deletion reach the week, the chart and the totals already on show', async () => {
  await open({ sessions: runEnding(TODAY, 3), premium: true });
  await goTo('Stats');
  await editRow(2);
  await tick('Read');
  await tap('Save');
  await tap(/^Later/);
  await tap('Delete');
  await tap('Delete session');
  await goTo('Home');
  expectText('2 of 5');
  expect(namesOf('day-column').slice(-3, -1)).toEqual([
    'Monday, 4 January: 60 minutes, Read',
    'Tuesday, 5 January: 0 minutes',
  ]);
  await goTo('Stats');
  for (const label of ['Hours: 2', 'Read: 1 of 2'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test.each([[['Save']], [['Cancel', 'Discard']]])(
  'a change reported after %j starts no new edit',
  async (buttons) => {
    await open({ sessions: [sessionOn(TODAY)] });
    await editRow();
    await type('Note', 'Teh');
    const { onChangeText } = screen.getByLabelText('Note').props;
    for (const button of buttons) await tap(button);
    act(() => onChangeText('The'));
    await wait();
    expect(stored('edit')).toBeNull();
    await relaunch();
    expectText('Your morning');
  },
);

test.each([
  ['saved since', [sessionOn(TODAY, { note: 'New', updatedAt: `${TODAY}T09:00:00.000Z` })]],
  ['deleted since', []],
])('a stored edit of a session %s is dropped at launch', async (_, sessions) => {
  await open({ sessions, edit: [sessionOn(TODAY, { note: 'Old' })] });
  expectText('Your morning');
  expect(stored('edit')).toBeNull();
});

test('an edit from before a check-in was saved is not offered over it', async () => {
  const sessions = [sessionOn(TODAY)];
  await open({ sessions, checkIn: sessions, edit: [sessionOn(TODAY, { note: 'Old' })] });
  await type('Note', 'New');
  await tap('Skip mood');
  await editRow();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('New');
});

test('Clear mood shows only while there is one', async () => {
  await open({ sessions: [sessionOn(TODAY, { mood: 'calm' })] });
  await editRow();
  await tap('Clear mood');
  expectNoText('Clear mood');
});

describe('Add activities', () => {
  const offers = () => screen.queryAllByText('Add activities', { includeHiddenElements: true });

  test.each([[{ mood: 'calm' }], [{ note: 'Rested' }], [{ activities: ['read'] }]])(
    'is offered nowhere for a session with %j',
    async (log) => {
      await open({ sessions: [sessionOn(TODAY, log)] });
      await goTo('History');
      await press(rows()[0]);
      expect(offers()).toEqual([]);
    },
  );

  test.each(['completed', 'abandoned'])(
    'is on card, row and page of a blank %s session',
    async (status) => {
      await open({ sessions: [sessionOn(TODAY, { status })] });
      expect(offers()).toHaveLength(1);
      await goTo('History');
      expect(offers()).toHaveLength(2);
      await press(rows()[0]);
      expect(offers()).toHaveLength(3);
    },
  );

  test("is not on today's card when another of the day's sessions has a log", async () => {
    await open({
      sessions: [
        sessionOn(TODAY),
        sessionAt(TODAY, '05:00', { mood: 'calm', status: 'abandoned' }),
      ],
    });
    expect(offers()).toEqual([]);
  });

  test('on a History row opens the form itself', async () => {
    await open({ sessions: [sessionOn('2027-01-04')] });
    await goTo('History');
    await press(offers()[0]);
    await tick('Read');
    await tap('Save');
    expect(rows()[0]).toHaveAccessibleName(/Read$/);
  });
});
