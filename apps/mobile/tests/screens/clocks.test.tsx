import { DAY, MINUTE, runEnding, sessionOn, TODAY } from '../../../../testing/histories';
import {
  completeMorning,
  expectNoText,
  expectStreaks,
  expectText,
  goTo,
  namesOf,
  open,
  phone,
  relaunch,
  setAppState,
  skip,
  start,
  stored,
  tap,
  wait,
} from '../support/phone';
import { setZone } from '../support/zoneDouble';

async function expectFreezesLeft(count: number) {
  await goTo('Settings');
  expectText(`Freezes left this month: ${count}`);
  await goTo('Home');
}

async function buyPremium() {
  await goTo('Stats');
  await tap('Unlock');
  await tap('Buy');
  await goTo('Home');
}

test('Monday to Friday in Auckland all count in Honolulu on Thursday night', async () => {
  const sessions = runEnding('2027-01-08', 5).map(({ localDate }) =>
    sessionOn(localDate, { startedAt: new Date(`${localDate}T06:00+13:00`).toISOString() }),
  );
  setZone('Pacific/Honolulu');
  await open({ sessions, premium: true }, '2027-01-07T21:00-10:00');
  expectText('Thursday, 7 January');
  expectStreaks(5, 5);
  expectText('5 of 5');
  expect(namesOf('day-column')).toContain('Friday, 8 January: 60 minutes');
  await goTo('Stats');
  expect(namesOf('heatmap-day')).toContain('Friday, 8 January: complete');
});

test('a date skipped by flying west over the date line is missed, and a freeze covers it', async () => {
  setZone('Pacific/Honolulu');
  await open({ sessions: runEnding(TODAY, 3), premium: true }, `${TODAY}T23:00-10:00`);
  setZone('Pacific/Auckland');
  await relaunch(9 * 60 * MINUTE);
  expectText('Friday, 8 January');
  expectText(/^A freeze covered Thursday, 7 January/);
});

test('a session from 6:00 in London is still at 6:00 in Honolulu', async () => {
  setZone('Europe/London');
  await open({ sessions: [sessionOn('2027-06-30')] }, '2027-07-01T06:00+01:00');
  await completeMorning();
  setZone('Pacific/Honolulu');
  await relaunch(DAY);
  await goTo('History');
  expectText(/^6:00 · 60 min/);
  // The other has no offset of its own.
  expectText('20:00 · 60 min');
});

test('an hour from 6:30 in London ends at 8:30 once in Paris', async () => {
  setZone('Europe/London');
  await open({}, `${TODAY}T06:30Z`);
  await start();
  expectText('Ends at 7:30');
  await setAppState('background');
  skip(20 * MINUTE);
  setZone('Europe/Paris');
  await setAppState('active');
  expectText('Ends at 8:30');
});

test('a clock a year back, then corrected, freezes no old gap', async () => {
  const sessions = runEnding('2027-01-05', 360).filter((_, index) => index % 21 !== 0);
  await open({ sessions, premium: true });
  expectStreaks(2, 20);
  await relaunch(-365 * DAY);
  await relaunch(365 * DAY);
  expectStreaks(2, 20);
  expect(stored('freezes')).toBeNull();
});

test('a clock a week ahead, then corrected, costs no freeze, and the next real miss is frozen', async () => {
  await open({ sessions: runEnding(TODAY, 4), premium: true });
  await relaunch(7 * DAY);
  await relaunch(-7 * DAY);
  await expectFreezesLeft(2);
  await relaunch(DAY);
  await completeMorning();
  await relaunch(2 * DAY);
  expectStreaks(5, 5);
  expectText(/^A freeze covered Friday, 8 January\./);
  await expectFreezesLeft(1);
});

test('a freeze that a wrong clock gave ahead of time is told of once its day is missed', async () => {
  await open({ sessions: runEnding('2027-01-05', 4), premium: true });
  await relaunch(7 * DAY);
  await relaunch(-6 * DAY);
  expectText('A freeze covered Wednesday, 6 January. A full session today makes it 5.');
});

test('a gap from before premium stays unfrozen when the clock goes a week back and is corrected', async () => {
  await open({ sessions: runEnding(TODAY, 10) });
  await relaunch(4 * DAY);
  await buyPremium();
  await completeMorning();
  await relaunch(-7 * DAY);
  await relaunch(7 * DAY);
  expectStreaks(1, 10);
  await expectFreezesLeft(2);
});

test('a morning done with the clock a month back, then corrected, freezes no old gap', async () => {
  const sessions = runEnding('2027-01-05', 60).filter((_, index) => index % 8 !== 0);
  await open({ sessions, premium: true });
  await relaunch(-31 * DAY);
  await completeMorning();
  await relaunch(31 * DAY);
  expect(stored('freezes')).toBeNull();
});

test('after a morning done with the clock a week ahead, the day before that date can be frozen', async () => {
  await open({ sessions: runEnding('2027-01-05', 3), premium: true });
  await relaunch(7 * DAY);
  await completeMorning();
  await relaunch(-7 * DAY);
  for (let mornings = 0; mornings < 6; mornings += 1) {
    await completeMorning();
    await relaunch(DAY);
  }
  await relaunch(DAY);
  expectText(/^A freeze covered Tuesday, 12 January/);
  expectStreaks(10, 10);
});

test('after a launch far ahead, a session that ends with the app closed brings freezes back', async () => {
  await open({ sessions: runEnding('2027-03-07', 7), premium: true }, '2027-03-07T08:00Z');
  await relaunch(44 * DAY);
  expectText('Tuesday, 20 April');
  await relaunch(-43 * DAY);
  await start();
  await relaunch(3 * DAY);
  await tap('Skip');
  expectStreaks(8, 8);
  expectText('A freeze covered Wednesday, 10 March. A full session today makes it 9.');
  await expectFreezesLeft(0);
});

test('after two mornings done a year ahead, a missed day is frozen', async () => {
  await open({ premium: true });
  for (const days of [365, 1, -366]) {
    await relaunch(days * DAY);
    await completeMorning();
  }
  await relaunch(2 * DAY);
  expectText(/^A freeze covered Thursday, 7 January/);
});

test('a launch on the last day before a gap from before premium spends no freeze on it', async () => {
  await open({ sessions: runEnding('2027-06-10', 4) }, '2027-06-16T06:00Z');
  await buyPremium();
  await completeMorning();
  await relaunch(-6 * DAY);
  await relaunch(6 * DAY);
  await expectFreezesLeft(2);
});

test.each(['succeed', 'unreachable'])(
  'a damaged cache of the plan costs no freeze, with the service at first set to %s',
  async (purchaseMode) => {
    const settings = { lastStreakCheckDate: '2027-01-04' };
    const seed = { sessions: runEnding('2027-01-04', 3), premium: true, settings, purchaseMode };
    await open(seed, undefined, { 'morning:entitlement': '{"premium":true,"pl' });
    phone.disk.values.delete('morning:purchaseMode');
    await setAppState('active');
    expectStreaks(3, 3);
  },
);

test('a check that has to wait a day still covers its gap', async () => {
  const seed = { sessions: runEnding('2027-01-04', 10), freezes: [], premium: true };
  await open(seed, '2027-01-04T08:00Z');
  phone.disk.unreadable.add('morning:freezes');
  await relaunch(2 * DAY);
  await completeMorning();
  phone.disk.unreadable.clear();
  await relaunch(DAY);
  expectStreaks(11, 11);
});

describe('a plan that ends on 11 February, opened on the 14th', () => {
  const openOn14th = (lastMorning: string, plan = {}, purchaseMode = 'succeed') =>
    open(
      {
        sessions: runEnding(lastMorning, 3),
        settings: { lastStreakCheckDate: lastMorning },
        premium: { plan: 'monthly', expiresAt: '2027-02-11T09:00:00.000Z', ...plan },
        purchaseMode,
      },
      '2027-02-14T06:00Z',
    );

  test('freezes no day after it', async () => {
    await openOn14th('2027-02-11');
    expectStreaks(0, 3);
    expect(stored('freezes')).toBeNull();
  });

  test('still covers a day on which it ran', async () => {
    await openOn14th('2027-02-10');
    expect(stored('freezes')).toMatchObject([{ coveredDate: '2027-02-11' }]);
  });

  test('says that premium had ended, not that no freeze was left', async () => {
    await openOn14th('2027-02-10');
    expectText(/^A freeze covered Thursday, 11 February\. Premium had ended before Friday, 12 Feb/);
  });

  test('freezes as usual if the service is unreachable', async () => {
    await openOn14th('2027-02-11', {}, 'unreachable');
    expectStreaks(3, 3);
  });

  test('shows Home at once, and freezes when a slow service says that it goes on', async () => {
    await openOn14th('2027-02-11', { inTrial: true }, 'slow');
    expectText('Your morning');
    expectNoText(/A new streak/);
    expect(stored('freezes')).toBeNull();
    await wait(3000);
    expectStreaks(3, 3);
  });
});
