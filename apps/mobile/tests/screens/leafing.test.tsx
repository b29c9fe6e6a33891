import { runEnding, sessionAt, sessionOn, TODAY } from '../../../../testing/histories';
import { tapQuickly } from '../support/finger';
import {
  choose,
  control,
  expectNoText,
  expectText,
  goTo,
  open,
  press,
  rows,
  stored,
  tap,
  tick,
  wait,
} from '../support/phone';

const walked = { activities: ['walked' as const] };
const expectPage = (title: string) => expect(control('heading', title)).toBeOnTheScreen();

test('Earlier and Later name their days and keep to the filter, and Back leaves in one step', async () => {
  const walks = ['2026-12-28', '2027-01-02', '2027-01-05'].map((day) => sessionOn(day, walked));
  await open({ sessions: [...walks, ...runEnding('2027-01-04', 2)] });
  await goTo('History');
  await choose('Walked');
  await press(rows()[0]);
  expect(control('button', 'Later')).toBeDisabled();
  await tap('Earlier: Saturday, 2 January, Walked');
  for (const text of ['28 Dec 2026', 'Tue 5 Jan']) expectText(text);
  await tap(/^Earlier/);
  expectPage('Monday, 28 December 2026');
  expect(control('button', 'Earlier')).toBeDisabled();
  await tap('Back');
  expect(rows()).toHaveLength(3);
});

test('quick taps on Earlier and Later all count', async () => {
  await open({ sessions: runEnding(TODAY, 6) });
  await tap(/^Today is done/);
  await tapQuickly(/^Earlier/, 4);
  expectPage('Saturday, 2 January');
  await tapQuickly(/^Later/, 3);
  expectPage('Tuesday, 5 January');
});

test('Edit and Delete act on the page that has been leafed to', async () => {
  await open({ sessions: runEnding(TODAY, 3) });
  await tap(/^Today is done/);
  await tap(/^Earlier/);
  await tap('Edit');
  await tick('Read');
  await tap('Save');
  await tap(/^Earlier/);
  expectNoText('Changes saved');
  await tap('Delete');
  await tap('Delete session');
  await wait(1000);
  expect(stored('sessions:2027-01')).toMatchObject([
    { localDate: '2027-01-05', activities: ['read'] },
    { localDate: TODAY, activities: [] },
  ]);
});

test("a day's pages link to each other, and a day lit for Walked opens the walk", async () => {
  const sessions = [
    sessionOn('2027-01-02', walked),
    sessionOn('2027-01-04', { activities: ['read'] }),
    sessionAt('2027-01-04', '20:30', { ...walked, plannedMinutes: 45 }),
  ];
  await open({ sessions, premium: true });
  await goTo('Stats');
  await choose('Walked');
  await tap(/^Monday, 4 January/);
  expectText('20:30 · 45 minutes');
  expect(control('button', /^Earlier: Saturday, 2 January/)).toBeEnabled();
  await tap('Also that day: 6:00 · 60 min');
  expectText('6:00 · 60 minutes');
  expect(control('button', 'Also that day: 20:30 · 45 min')).toBeOnTheScreen();
});

test('on a day with two sessions, a step and the question before Delete give the time', async () => {
  await open({ sessions: [sessionOn('2027-01-05'), sessionAt('2027-01-05', '20:30')] });
  await tap(/^Tuesday, 5 January/);
  expectText('20:30');
  await tap('Later: 20:30');
  expectText('6:00');
  await tap('Delete');
  expectText(/^The session of Tuesday, 5 January at 20:30 will be gone/);
});
