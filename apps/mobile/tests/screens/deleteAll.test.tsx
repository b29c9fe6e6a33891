import { MINUTE, runEnding, sessionOn, TODAY } from '../../../../testing/histories';
import {
  completeMorning,
  deleteAllData,
  expectNoText,
  expectStreaks,
  expectText,
  fillDisk,
  goTo,
  killAtWrite,
  namesOf,
  open,
  phone,
  relaunch,
  rows,
  start,
  stored,
  tap,
} from '../support/phone';

describe('Delete all data', () => {
  const SEED = { sessions: runEnding(TODAY, 45), premium: true, settings: { weeklyGoal: 2 } };

  async function expectOnlyThePurchaseLeft() {
    await relaunch();
    expectStreaks(0, 0);
    expectText('0 of 5');
    expect([...phone.disk.values.keys()].sort()).toEqual(
      ['entitlement', 'format', 'purchases', 'settings'].map((key) => `morning:${key}`),
    );
  }

  test.each([2, 4, 6, 8])('cut short at write %i is finished by the next launch', async (at) => {
    await open(SEED);
    killAtWrite(at);
    await deleteAllData();
    expectNoText('All data deleted');
    await expectOnlyThePurchaseLeft();
  });

  test('is finished only once, even if its mark could not be read', async () => {
    await open(SEED);
    killAtWrite(2);
    await deleteAllData();
    phone.disk.unreadable = new Set(['morning:deleting', 'morning:entitlement']);
    await relaunch();
    await completeMorning();
    await tap('Try again');
    expectStreaks(1, 1);
  });

  test('works on a full disk, and no waiting write brings anything back', async () => {
    await open(SEED);
    fillDisk();
    await completeMorning();
    await deleteAllData();
    expectText('All data deleted');
    await expectOnlyThePurchaseLeft();
  });

  test('that needs a second try spares a morning recorded meanwhile', async () => {
    await open({ sessions: [sessionOn('2026-12-20')] });
    phone.disk.beforeWrite = (key) => (key.endsWith('2026-12') ? 'fail' : 'ok');
    await deleteAllData();
    await completeMorning();
    phone.disk.beforeWrite = () => 'ok';
    await tap('Try again');
    await relaunch();
    await goTo('History');
    expect(rows()).toHaveLength(1);
    expect(rows()[0]).toHaveTextContent(/Calm/);
  });

  test('is finished from the bare mark that an earlier release left', async () => {
    await open({ ...SEED, deleting: true });
    await expectOnlyThePurchaseLeft();
  });

  test('takes the copy of a damaged value on a second try', async () => {
    await open({ ...SEED, 'unreadable:awards:1': 'Text' });
    phone.disk.beforeWrite = (key) => (key.includes('unreadable') ? 'fail' : 'ok');
    await deleteAllData();
    phone.disk.beforeWrite = () => 'ok';
    await tap('Try again');
    await expectOnlyThePurchaseLeft();
  });

  test("brings nothing back if a new morning's month can be neither erased nor written", async () => {
    await open(SEED);
    phone.disk.beforeWrite = (key) => (key.endsWith('2027-01') ? 'fail' : 'ok');
    await deleteAllData();
    await completeMorning();
    phone.disk.beforeWrite = () => 'ok';
    await expectOnlyThePurchaseLeft();
  });

  describe('whose mark is stuck', () => {
    beforeEach(async () => {
      await open(SEED);
      let marks = 0;
      phone.disk.beforeWrite = (key) =>
        key.endsWith('deleting') && (marks += 1) > 1 ? 'fail' : 'ok';
      await deleteAllData();
      await completeMorning();
    });

    test('stores no morning that the next launch would erase, and says so', () => {
      expectStreaks(1, 1);
      expectText(/Couldn't save/);
      expect([stored('deleting'), stored('sessions:2027-01')]).toEqual([[], null]);
    });

    test('stores that morning once it is free', async () => {
      phone.disk.beforeWrite = () => 'ok';
      await tap('Try again');
      await relaunch();
      expectStreaks(1, 1);
    });
  });

  describe('that keeps failing', () => {
    beforeEach(async () => {
      await open(SEED);
      phone.disk.beforeWrite = (key) => (key.endsWith('2026-12') ? 'fail' : 'ok');
      await deleteAllData();
    });

    async function expectOnlyTheNewMorning() {
      phone.disk.beforeWrite = () => 'ok';
      await relaunch();
      await goTo('History');
      expect(namesOf('session-row')).toEqual([expect.stringMatching(/6 January.*Calm/)]);
      expect([stored('deleting'), stored('sessions:2026-12')]).toEqual([null, null]);
    }

    test('spares a morning stored afterwards, at every launch', async () => {
      await completeMorning();
      await relaunch();
      expectStreaks(1, 1);
      await expectOnlyTheNewMorning();
    });

    test('spares a session that is still running', async () => {
      await start();
      await relaunch(20 * MINUTE);
      expectText('40:00');
    });

    test.each([1, 3, 5, 7, 9])('spares it if the retry is killed at write %i', async (at) => {
      await completeMorning();
      killAtWrite(at);
      await tap('Try again');
      expect(phone.disk.isKilled).toBe(true);
      await expectOnlyTheNewMorning();
    });

    test('takes that morning too when it is asked for again', async () => {
      await completeMorning();
      await deleteAllData();
      phone.disk.beforeWrite = () => 'ok';
      await expectOnlyThePurchaseLeft();
    });
  });
});
