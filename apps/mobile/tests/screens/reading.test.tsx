import { screen } from '@testing-library/react-native';
import { DAY, runEnding, sessionOn } from '../../../../testing/histories';
import format1 from '../fixtures/format-1.json';
import {
  after,
  choose,
  completeMorning,
  control,
  deleteRow,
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
  setAppState,
  start,
  stored,
  tap,
  tick,
  type,
  wait,
} from '../support/phone';

const JANUARY = 'morning:sessions:2027-01';
const FIVE_DAYS = runEnding('2027-01-05', 5, { note: 'Tea {"id":"x"},{' });
const TEXT = JSON.stringify(FIVE_DAYS);

// The fixture stands for users' phones: never rewrite it.
test('records stored in format 1 open whole and unchanged', async () => {
  await open({}, '2027-01-02T07:00:00Z', format1);
  expect(screen.getByLabelText('57 minutes left')).toBeOnTheScreen();
  expect(phone.speaker.audible).toEqual(['ocean']);
  expect(Object.fromEntries(phone.disk.values)).toEqual({
    ...format1,
    'morning:entitlement': format1['morning:entitlement'].replace('06:57:00', '07:00:00'),
  });
  await tap('End early');
  await tap('End session');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thou');
  await tap('Save');
  expect(stored('sessions:2027-01')[1]).toMatchObject({ mood: 'energized', note: 'Half a thou' });
  expectStreaks(3, 3);
  expectText(/A freeze covered Friday/);
  expectNoText(/couldn't be read/);
  await goTo('History');
  expect(rows()).toHaveLength(5);
  expect(rows()[4]).toHaveTextContent(/朝の光 🌅/);
});

test.each([
  ['text cut short', TEXT.slice(0, -40), 4],
  ['an unknown status', TEXT.replace('"completed"', '"?"'), 4],
  ['a wrong character in the first record', TEXT.replace('"startedAt":', '"startedAt";'), 4],
  ['a lost quote in the first record', TEXT.replace('"completed"', '"completed'), 4],
  ['one id twice', JSON.stringify([...FIVE_DAYS, FIVE_DAYS[2]]), 5],
  ['a stored null', 'null', 0],
])('%s is reported and kept, and costs no other record', async (_, text, loaded) => {
  await open({}, undefined, { [JANUARY]: text });
  expectText(/couldn't be read \(sessions of January 2027\)/);
  await completeMorning();
  await relaunch();
  expectNoText(/couldn't be read/);
  await goTo('History');
  expect(rows()).toHaveLength(loaded + 1);
  expect([...phone.disk.values.values()]).toContain(text);
});

test('one id in two months is listed once, and reported', async () => {
  await open({ sessions: ['2026-12-31', '2027-01-01'].map((day) => sessionOn(day, { id: 'a' })) });
  expectText(/couldn't be read \(sessions of December 2026\)/);
  await goTo('History');
  expect(rows()).toHaveLength(1);
});

test('an award dated in the year 0026 is reported once, and kept aside', async () => {
  const awards = [{ hours: 1, reachedAt: '0026-12-30T07:00:00.000Z' }];
  await open({ awards });
  expectText(/couldn't be read \(milestones\)/);
  await tap('OK');
  await relaunch();
  expectNoText(/couldn't be read/);
  await goTo('Milestones');
  expect(screen.getByLabelText(/^1 hour: Locked/)).toBeOnTheScreen();
  expect(stored('unreadable:awards:1')).toEqual(awards);
});

test('a newer format is left untouched', async () => {
  await open({ format: 2 });
  await setAppState('active');
  expectText('Please update the app');
  expect([...phone.disk.values]).toEqual([['morning:format', '2']]);
});

test('a failing read is not written over, and its mornings return with the new ones', async () => {
  await open({ sessions: FIVE_DAYS });
  phone.disk.unreadable.add(JANUARY);
  await relaunch();
  await tap('Try again');
  expectText(/couldn't be read \(sessions of January 2027\). They are left as they are/);
  await completeMorning();
  phone.disk.unreadable.add(`${JANUARY}:spare`);
  await relaunch(DAY);
  await completeMorning();
  expect(phone.disk.values.get(JANUARY)).toBe(TEXT);

  phone.disk.unreadable.clear();
  await relaunch();
  expectStreaks(7, 7);
  await deleteRow();
  await relaunch();
  expectStreaks(6, 7);
});

test('the best streak does not fall while the settings cannot be read', async () => {
  await open({ settings: { bestStreak: 20, weeklyGoal: 3 } });
  phone.disk.unreadable.add('morning:settings');
  await relaunch();
  await completeMorning();
  phone.disk.unreadable.clear();
  await relaunch();
  expectStreaks(1, 20);
  expectText('1 of 3');
});

test.each(['morning:sessions:2026-12', JANUARY, 'morning:freezes'])(
  'freezes wait while %s cannot be read',
  async (key) => {
    await open(
      { sessions: runEnding('2027-01-01', 3), freezes: [], premium: true },
      '2027-01-01T08:00Z',
    );
    phone.disk.unreadable.add(key);
    await relaunch(2 * DAY);
    expectNoText(/freeze covered/);
    expect(stored('settings').lastStreakCheckDate).toBe('2027-01-01');
    phone.disk.unreadable.clear();
    await relaunch();
    expectStreaks(3, 3);
  },
);

test('storage that does not answer is left alone until a retry works', async () => {
  await open({ sessions: FIVE_DAYS });
  phone.disk.unreadable.add('morning:format');
  await relaunch();
  expectText("Couldn't read your records");
  phone.disk.unreadable.clear();
  await tap('Try again');
  expectStreaks(5, 5);
});

describe('reading again', () => {
  async function openWithUnreadableAwards() {
    await open({ awards: [], sessions: FIVE_DAYS });
    phone.disk.unreadable.add('morning:awards');
    await relaunch();
  }

  async function silence() {
    await tap(/^Sound/);
    await choose('No sound');
  }

  test.each(['morning:format', JANUARY])('carries on from memory if %s now fails', async (key) => {
    await openWithUnreadableAwards();
    phone.disk.unreadable.add(key);
    await tap('Try again');
    expectStreaks(5, 5);
    await completeMorning();
    expect(stored('sessions:2027-01')).toHaveLength(6);
  });

  test('keeps a change that could not be stored', async () => {
    await openWithUnreadableAwards();
    const readAgain = control('button', 'Try again');
    phone.disk.beforeWrite = () => 'fail';
    await silence();
    await press(readAgain);
    expect(control('button', 'Sound: No sound')).toBeOnTheScreen();
  });

  test('keeps a change that was made during the read', async () => {
    await openWithUnreadableAwards();
    phone.disk.holdUp = (_, key) => (key === 'morning:awards' ? after(2000) : undefined);
    await tap('Try again');
    await silence();
    await wait(2000);
    expect(control('button', 'Sound: No sound')).toBeOnTheScreen();
  });
});

describe('a draft that could not be read at one launch', () => {
  beforeEach(async () => {
    await open();
    await runToZero();
    await tick('Read');
    phone.disk.unreadable.add('morning:checkIn');
    await relaunch();
    phone.disk.unreadable.clear();
  });

  test('is still owed afterwards', async () => {
    await relaunch();
    expect(control('checkbox', 'Read')).toBeChecked();
  });

  test('does not undo a later save', async () => {
    await editRow();
    await choose('Focused');
    await type('Note', 'Frost');
    await tap('Save');
    await relaunch();
    expectStreaks(1, 1);
    expect(stored('sessions:2027-01')).toMatchObject([{ mood: 'focused', note: 'Frost' }]);
    expect(stored('checkIn')).toBeNull();
  });

  test('does not bring a deleted session back', async () => {
    await deleteRow();
    await relaunch();
    expectStreaks(0, 1);
    expect(stored('checkIn')).toBeNull();
  });
});

test('a draft is kept while its month cannot be read', async () => {
  await open();
  await runToZero();
  await type('Note', 'Frost');
  phone.disk.unreadable.add(JANUARY);
  await relaunch();
  await tap('Skip mood');
  phone.disk.unreadable.clear();
  await relaunch();
  await goTo('History');
  expect(rows()).toHaveLength(1);
  expect(rows()[0]).toHaveTextContent(/Frost/);
});

test('a screen that fails to draw says so, and the session outlives it', async () => {
  await open();
  await start();
  const insets = jest.requireMock('react-native-safe-area-context').useSafeAreaInsets;
  await insets.withImplementation(
    () => {
      throw new Error('No safe area');
    },
    () => tap('End early'),
  );
  jest.mocked(console.error).mockClear();
  expectText('Something went wrong');
  await tap('Try again');
  expectText('60:00');
});
