import { screen } from '@testing-library/react-native';
import { DAY, MINUTE, runEnding, sessionOn, TODAY } from '../../../../testing/histories';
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
  rows,
  runToZero,
  start,
  tap,
  type,
  wait,
} from '../support/phone';

test('1. Fresh install', async () => {
  await open();
  expectStreaks(0, 0);
  expectText('Your first morning starts here.');
  await goTo('History');
  expectText('No sessions yet.');
});

test('2. Completed session', async () => {
  await open();
  await runToZero(45);
  expect(phone.speaker.audible).toEqual(['chime']);
  await choose('Calm');
  await tap('Save');
  expectStreaks(1, 1);
  await goTo('History');
  expect(rows()).toHaveLength(1);
  expect(rows()[0]).toHaveTextContent(/6:05 · 45 min ·.*Calm/);
  await relaunch(DAY);
  expectStreaks(1, 1);
});

test('3. Session ended early', async () => {
  await open({ sessions: runEnding('2027-01-05', 2) });
  await start();
  expect(phone.speaker.audible).toEqual(['rain']);
  await tap('End early');
  await tap('End session');
  await wait(450);
  expect(phone.speaker.audible).toEqual([]);
  expectStreaks(2, 2);
  await goTo('History');
  expectText('6:05 · Ended early · 0 of 60 min');
});

test('4. App killed during a session', async () => {
  await open();
  await start();
  await relaunch(61 * MINUTE);
  expectText('60 screen-free minutes');
  expect(phone.speaker.sounds).toEqual([]);
  await tap('Skip');
  expectStreaks(1, 1);
});

test('5. Streak broken', async () => {
  await open({ sessions: runEnding(TODAY, 3) });
  await relaunch(2 * DAY);
  expectStreaks(0, 3);
});

test('6. Freeze applied', async () => {
  await open({ sessions: runEnding(TODAY, 4), premium: true });
  await relaunch(2 * DAY);
  expectStreaks(4, 4);
  const line = 'A freeze covered Thursday, 7 January. A full session today makes it 5.';
  expectText(line);
  await relaunch();
  expectText(line);
  await goTo('Settings');
  expectText('Freezes left this month: 1');
});

test('7. Freezes exhausted', async () => {
  const freezes = ['2027-01-01', '2027-01-02'].map((coveredDate) => ({
    id: coveredDate,
    coveredDate,
    monthKey: '2027-01',
    appliedAt: '2027-01-03T06:00:00.000Z',
  }));
  await open({ sessions: runEnding(TODAY, 4), premium: true, freezes });
  await relaunch(2 * DAY);
  expectStreaks(0, 4);
  expectText(/^There was no freeze left for Thursday, 7 January\./);
});

test.each([
  ['Midnight', 'Lavender Dawn'],
  ['Forest', 'Rain'],
])('8. Locked content (%s)', async (locked, kept) => {
  await open();
  await goTo('Settings');
  await choose(`${locked}, locked`);
  expect(control('button', 'Buy')).toBeOnTheScreen();
  await tap('Close');
  expect(control('radio', kept)).toBeChecked();
});

test('9. Purchase succeeds', async () => {
  await open();
  await goTo('Stats');
  await tap('Unlock');
  await choose(/^Annual/);
  await tap('Buy');
  expect(screen.getByLabelText('Completion rate: 0%')).toBeOnTheScreen();
  await goTo('Settings');
  expect(screen.queryAllByRole('radio', { name: /locked/ })).toEqual([]);
  await choose('Forest');
  expect(control('radio', 'Forest')).toBeChecked();
});

test('10. Weekly goal met', async () => {
  await open({ sessions: runEnding('2027-01-05', 2), settings: { weeklyGoal: 3 } });
  expect(screen.queryByText('Goal met')).toBeNull();
  await completeMorning();
  expectText('3 of 3');
  expectText('Goal met');
});

test('11. Delete all data', async () => {
  await open({ sessions: runEnding(TODAY, 3), premium: true });
  await goTo('Settings');
  await tap('Delete all data');
  await type('Type DELETE to confirm', 'delete');
  expect(control('button', 'Delete everything')).toBeDisabled();
  await type('Type DELETE to confirm', ' DELETE ');
  await tap('Delete everything');
  expectStreaks(0, 0);
  expectText('Your first morning starts here.');
  await goTo('Settings');
  await tap('Restore purchases');
  expectText('Premium restored');
});

test('12. Milestone reached', async () => {
  await open({ sessions: [sessionOn('2027-01-05', { plannedMinutes: 45 })] });
  await completeMorning(45);
  expectText('Morning saved');
  expectText('Milestone reached: 1 hour');
  await goTo('Milestones');
  expectText('Reached 6 Jan 2027');
});
