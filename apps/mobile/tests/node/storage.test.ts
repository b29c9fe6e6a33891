import { describe, expect, test } from '@jest/globals';
import { ACTIVITIES, type SessionLog } from '@morning/rules';
import {
  AWKWARD_NOTE,
  MINUTE,
  runEnding,
  storageEntries,
  TODAY,
} from '../../../../testing/histories';
import { Phone, settle } from './support/phone';

const NOW = `${TODAY}T07:00:00.000Z`;
const JANUARY = 'morning:sessions:2027-01';
const LOG: SessionLog = { mood: 'calm', activities: ['read'], note: AWKWARD_NOTE };
const NEW_MORNING = expect.objectContaining({ ...LOG, localDate: TODAY, status: 'completed' });
/** Five days of December and five of January, newest first. */
const HISTORY = runEnding('2027-01-05', 10, { note: 'Tea "},{" toast' }).reverse();

const PLATFORMS = ['android', 'ios'];

const phoneWithHistory = (platform: string) =>
  new Phone(platform, NOW, storageEntries({ sessions: HISTORY }));

test('ten years of full Japanese notes load whole, with no value near 2 MB', async () => {
  const note = '静かな朝の光を見た。'.repeat(200);
  const sessions = runEnding('2027-01-05', 3653, { note });
  const phone = new Phone('android', NOW, storageEntries({ sessions }));
  await phone.launch();
  await phone.recordMorning({ ...LOG, note });
  await phone.launch();

  expect(phone.state.faults).toEqual([]);
  expect(phone.sessions[0]).toMatchObject({ localDate: TODAY, note });
  expect(phone.sessions.slice(1)).toEqual(sessions.reverse());
  const sizes = [...phone.disk.values.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(256 * 1024);
});

test('all 32 combinations of activities come back as they were saved', async () => {
  const combinations = Array.from({ length: 32 }, (_, bits) =>
    ACTIVITIES.filter((_activity, index) => bits & (1 << index)).map(({ id }) => id),
  );
  const phone = new Phone('android', NOW);
  await phone.launch();
  for (const activities of combinations) {
    await phone.recordMorning({ ...LOG, activities: [...activities].reverse() });
  }
  await phone.launch();
  expect(phone.sessions.map(({ activities }) => activities).reverse()).toEqual(combinations);
});

describe.each(PLATFORMS)('on %s, a value that cannot be read', (platform) => {
  test.each([
    ['truncated JSON', (text: string) => text.slice(0, -40), '2027-01-01'],
    ['one bad record', (text: string) => text.replace('"completed"', '"?"'), '2027-01-05'],
  ])('%s costs one record, whose text is kept', async (_name, damage, lostDay) => {
    const phone = phoneWithHistory(platform);
    const damaged = damage(phone.disk.values.get(JANUARY) ?? '');
    const rest = HISTORY.filter(({ localDate }) => localDate !== lostDay);
    phone.disk.values.set(JANUARY, damaged);
    await phone.launch();
    expect(phone.state.faults).toMatchObject([{ slot: { key: JANUARY }, health: 'damaged' }]);
    expect(phone.sessions).toEqual(rest);

    await phone.recordMorning(LOG);
    await phone.launch();
    expect(phone.sessions).toEqual([NEW_MORNING, ...rest]);
    expect([...phone.disk.values.values()]).toContain(damaged);
  });

  test('a failing read is not written over, and its month returns with the new morning', async () => {
    const phone = phoneWithHistory(platform);
    const original = phone.disk.values.get(JANUARY);
    phone.disk.unreadable.add(JANUARY);
    await phone.launch();
    expect(phone.state.faults).toMatchObject([{ slot: { key: JANUARY }, health: 'unavailable' }]);

    await phone.recordMorning(LOG);
    await phone.launch();
    expect(phone.sessions).toEqual([NEW_MORNING, ...HISTORY.slice(5)]);
    expect(phone.disk.values.get(JANUARY)).toBe(original);

    phone.disk.unreadable.clear();
    await phone.launch();
    expect(phone.state.faults).toEqual([]);
    expect(phone.sessions).toEqual([NEW_MORNING, ...HISTORY]);
  });

  test('a read that fails again is still reported, and not taken for empty', async () => {
    const phone = phoneWithHistory(platform);
    phone.disk.unreadable.add(JANUARY);
    await phone.launch();
    await phone.app.openRecords();
    expect(phone.state.faults).toMatchObject([{ slot: { key: JANUARY }, health: 'unavailable' }]);
  });

  test('a newer format is left untouched', async () => {
    const entries = storageEntries({ sessions: HISTORY, format: 2 });
    const phone = new Phone(platform, NOW, entries);
    await phone.launch();
    await phone.foreground();
    expect(phone.state.phase).toBe('newerFormat');
    expect(await phone.app.deleteAllData()).toBe(false);
    expect(Object.fromEntries(phone.disk.values)).toEqual(entries);
  });
});

describe.each(PLATFORMS)('on %s, a write that fails', (platform) => {
  test('a full disk is reported, and the morning is saved once there is room', async () => {
    const phone = phoneWithHistory(platform);
    await phone.launch();
    phone.disk.capacity = Buffer.byteLength([...phone.disk.values.values()].join(''));
    expect(await phone.recordMorning(LOG)).toBe('failed');
    expect(phone.state.hasUnsavedChanges).toBe(true);
    expect(phone.state.records.checkIns).toEqual([NEW_MORNING]);

    phone.disk.capacity = Infinity;
    expect(await phone.app.closeCheckIn('save')).toEqual(NEW_MORNING);
    expect(phone.state.hasUnsavedChanges).toBe(false);
    await phone.launch();
    expect(phone.sessions).toEqual([NEW_MORNING, ...HISTORY]);
  });

  test('a retry writes again, whatever a read now says', async () => {
    const phone = phoneWithHistory(platform);
    await phone.launch();
    phone.disk.beforeWrite = () => 'fail';
    await phone.complete();
    phone.disk.beforeWrite = () => 'ok';
    expect(await phone.app.retryWrites()).toBe(true);
    await phone.launch();
    expect(phone.sessions).toMatchObject([{ localDate: TODAY, status: 'completed' }, ...HISTORY]);
  });

  test('a refused deletion is not carried out by the next write', async () => {
    const phone = phoneWithHistory(platform);
    await phone.launch();
    phone.disk.beforeWrite = () => 'fail';
    expect(await phone.app.deleteSession(HISTORY[0])).toBe(false);
    phone.disk.beforeWrite = () => 'ok';
    await phone.recordMorning(LOG);
    await phone.launch();
    expect(phone.sessions).toEqual([NEW_MORNING, ...HISTORY]);
  });

  test.each([1, 2, 3, 4, 5])('a kill at retried write %i cannot undo a later save', async (at) => {
    const phone = phoneWithHistory(platform);
    await phone.launch();
    phone.disk.beforeWrite = () => 'fail';
    await phone.complete();
    phone.app.editDraft(() => LOG);
    await settle();

    // The queue's write and its undoing fail, Save's own write lands, and the queue is retried.
    let writes = -3;
    phone.disk.beforeWrite = () => {
      writes += 1;
      if (writes < 0) return 'fail';
      return writes === at + 1 ? 'kill' : 'ok';
    };
    expect(await phone.app.closeCheckIn('save')).toEqual(NEW_MORNING);
    await settle();
    phone.disk.beforeWrite = () => 'ok';
    await phone.launch();
    expect(phone.sessions).toEqual([NEW_MORNING, ...HISTORY]);
    expect(phone.state.records.checkIns).toEqual([]);
  });
});

describe.each(PLATFORMS)('on %s, Delete all data', (platform) => {
  test.each(['ok', 'fail'] as const)('outlasts pending writes (%s)', async (outcome) => {
    const phone = new Phone(platform, NOW, storageEntries({ sessions: HISTORY, premium: true }));
    await phone.launch();
    phone.disk.beforeWrite = () => outcome;
    phone.app.startSession(45);
    phone.pass(45 * MINUTE);
    phone.app.checkDeadline();
    phone.app.editDraft(() => LOG);
    if (outcome === 'fail') await settle();
    phone.disk.beforeWrite = () => 'ok';
    const deleting = phone.app.deleteAllData();
    phone.app.changeSettings({ weeklyGoal: 2 });
    expect(await deleting).toBe(true);
    await phone.foreground();
    await phone.launch();

    expect(phone.state.records).toEqual({
      months: {},
      checkIns: [],
      freezes: [],
      awards: [],
      settings: { bestStreak: 0, lastStreakCheckDate: TODAY },
      entitlement: expect.objectContaining({ premium: true }),
    });
  });
});
