import { act, screen } from '@testing-library/react-native';
import { ScrollView, SectionList } from 'react-native';
import { runEnding, sessionOn, TODAY } from '../../../../testing/histories';
import { tapQuickly } from '../support/finger';
import {
  choose,
  completeMorning,
  control,
  expectNoText,
  expectText,
  goTo,
  iconsIn,
  namesOf,
  open,
  press,
  rows,
  runToZero,
  tap,
  tick,
  wait,
} from '../support/phone';

const topRow = () => namesOf('session-row')[0];
const expectMonthNamed = (name: string) =>
  expect(control('button', 'Go to month')).toHaveTextContent(name, { exact: false });

test('the filter and the month in view show once there is a session', async () => {
  await open();
  await goTo('History');
  expect(screen.queryAllByRole('radio')).toEqual([]);
  await goTo('Home');
  await runToZero();
  await tap('Skip');
  await goTo('History');
  expect(control('radio', 'All')).toBeChecked();
  expectMonthNamed('January 2027');
});

test('a new morning is on top, whatever filter History was left on', async () => {
  await open({ sessions: [sessionOn('2027-01-05', { activities: ['walked'] })] });
  await goTo('History');
  await choose('Walked');
  await goTo('Home');
  await runToZero();
  await tick('Read');
  await tap('Skip mood');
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

test('a row shows its date, its activities and its mood, and marks an early end', async () => {
  const log = { mood: 'calm', activities: ['stretched', 'walked'] };
  await open({ sessions: [sessionOn(TODAY, { status: 'abandoned', ...log })] });
  await goTo('History');
  expectText('Wed 6 Jan');
  expect(iconsIn(rows()[0])).toEqual(['yoga', 'walk', 'circle-half-full', 'water-outline']);
});

describe('with a session a month from September 2025, and walks in October and March', () => {
  const MONTHS = ['2025-09', '2025-10', '2025-11', '2026-02', '2026-03', '2026-04', '2027-01'];
  const sessions = MONTHS.map((month) =>
    sessionOn(`${month}-03`, { activities: /10|03/.test(month) ? ['read', 'walked'] : ['read'] }),
  );

  async function goToMonth(name: RegExp) {
    await tap('Go to month');
    await tap(name);
  }

  /** Jest lays nothing out. The browser tests scroll for real. */
  function reportInView(month: string) {
    const viewableItems = [{ index: 0, item: sessions[MONTHS.indexOf(month)] }];
    act(() => screen.UNSAFE_getByType(SectionList).props.onViewableItemsChanged({ viewableItems }));
  }

  function scrollTo(month: string) {
    act(() => void screen.UNSAFE_getByType(SectionList).props.onScroll?.());
    reportInView(month);
  }

  beforeEach(async () => {
    await open({ sessions });
    await goTo('History');
  });

  test.each([
    ['stays at the month', /^March 2026/, /March 2026/],
    ['goes to the nearest earlier month', /^February 2026/, /October 2025/],
    ['goes to its oldest month', /^September 2025/, /October 2025/],
  ])('a filter %s', async (_, from, to) => {
    await goToMonth(from);
    await choose('Walked');
    expect(topRow()).toMatch(to);
  });

  test('a filter stays at a month that was scrolled to, even by way of an empty one', async () => {
    scrollTo('2026-02');
    await choose('Breathed');
    await choose('Read');
    expect(topRow()).toMatch(/February 2026/);
  });

  test('trying a filter and leaving it returns to the top', async () => {
    await choose('Walked');
    reportInView('2026-03');
    expectMonthNamed('March 2026');
    await choose('All');
    expect(topRow()).toMatch(/January 2027/);
  });

  test('a scroll under a filter moves the place', async () => {
    await choose('Walked');
    scrollTo('2026-03');
    await choose('All');
    expect(topRow()).toMatch(/March 2026/);
  });

  test.each([
    ['chosen', () => goToMonth(/^February 2026/)],
    ['scrolled to', () => scrollTo('2026-02')],
  ])('a month that was %s outlasts a visit to another tab, but not a morning', async (_, reach) => {
    await reach();
    await goTo('Stats');
    await goTo('History');
    expect(topRow()).toMatch(/February 2026/);
    expectMonthNamed('February 2026');
    await goTo('Home');
    await completeMorning();
    await goTo('History');
    expect(topRow()).toMatch(/6 January 2027/);
  });

  // iOS makes them stick unless told not to, and no browser test would show it.
  test('no heading sticks', () => {
    const { props } = screen.UNSAFE_getByType(SectionList).findByType(ScrollView);
    expect(props.stickyHeaderIndices).toEqual([]);
  });

  test('deleting the only session of the oldest month shows the next oldest', async () => {
    await goToMonth(/^September 2025/);
    await press(rows()[0]);
    await tap('Delete');
    await tap('Delete session');
    await wait(1000);
    expect(topRow()).toMatch(/October 2025/);
  });

  test('away from the top month, the picker marks the one in view and Newest returns', async () => {
    expectNoText('Newest');
    scrollTo('2026-04');
    await tap('Newest');
    expectNoText('Newest');
    scrollTo('2026-03');
    await goToMonth(/^March 2026, 1 session, in view$/);
    await tap('Newest');
    expect(topRow()).toMatch(/January 2027/);
  });

  test('four quick taps on Show go four months on', async () => {
    await goToMonth(/^September 2025/);
    await tapQuickly(/^Show /, 4);
    expect(topRow()).toMatch(/March 2026/);
  });
});
