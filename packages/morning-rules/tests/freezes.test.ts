import { describe, expect, test } from '@jest/globals';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import { catchUp, freezesLeft } from '../src';
import {
  PREMIUM,
  recordsOf,
  freezeOn,
  momentOn,
  openOn,
  frozenDays,
  streakIn,
} from './support/records';

describe('freezes', () => {
  const fourDays = runEnding('2027-01-04', 4);

  test('cover a missed day and add nothing to the streak', () => {
    const after = openOn(recordsOf(fourDays, '2027-01-04'));
    expect(frozenDays(after)).toEqual(['2027-01-05']);
    expect(streakIn(after)).toBe(4);
    expect(freezesLeft(after, '2027-01', TODAY)).toBe(1);
    expect(after.settings.lastStreakCheckDate).toBe(TODAY);
  });

  test('cover the day of the last check too, and are stored as specified', () => {
    expect(openOn(recordsOf(fourDays, '2027-01-05')).freezes).toEqual([
      {
        id: 'freeze-2027-01-05',
        coveredDate: '2027-01-05',
        monthKey: '2027-01',
        appliedAt: `${TODAY}T12:00:00.000Z`,
      },
    ]);
  });

  test.each([
    ['for a free user', recordsOf(fourDays, '2027-01-04', { entitlement: null })],
    ['before any check', recordsOf(fourDays, null)],
    ['without a streak to protect', recordsOf([sessionOn('2026-12-20')], '2027-01-03')],
    [
      'once two are used',
      recordsOf([sessionOn('2027-01-01'), sessionOn('2027-01-04')], '2027-01-04', {
        freezes: ['2027-01-02', '2027-01-03'].map(freezeOn),
      }),
    ],
  ])('cover nothing %s, and the check date moves on', (_, records) => {
    const after = openOn(records);
    expect(after.freezes).toEqual(records.freezes);
    expect(after.settings.lastStreakCheckDate).toBe(TODAY);
    expect(streakIn(after)).toBe(0);
  });

  test('cover nothing under a check date later than today, which no launch moves back', () => {
    const records = recordsOf([sessionOn('2027-01-03'), sessionOn(TODAY)], '2027-01-09');
    expect(openOn(records)).toMatchObject({
      freezes: [],
      settings: { lastStreakCheckDate: '2027-01-09' },
    });
  });

  test.each([
    [-8, ['2027-01-04']],
    [9, ['2027-01-04', '2027-01-05']],
  ])("end on a lapsed plan's last day in the device's zone, %i hours from UTC", (hours, days) => {
    const entitlement = { ...PREMIUM, premium: false, expiresAt: '2027-01-05T03:00:00.000Z' };
    const after = catchUp(
      recordsOf([sessionOn('2027-01-03')], '2027-01-03', { entitlement }),
      { ...momentOn(), utcOffsetMinutes: hours * 60 },
      { faults: [], isPlanUnconfirmed: false },
    );
    expect(frozenDays(after)).toEqual(days);
  });

  test('cover no part of the day at whose first instant a plan ended', () => {
    const entitlement = { ...PREMIUM, premium: false, expiresAt: '2027-01-05T00:00:00.000Z' };
    const after = openOn(recordsOf([sessionOn('2027-01-03')], '2027-01-03', { entitlement }));
    expect(frozenDays(after)).toEqual(['2027-01-04']);
  });

  test('go oldest first, each from its own month', () => {
    expect(frozenDays(openOn(recordsOf([sessionOn('2026-12-29')], '2026-12-29')))).toEqual([
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  test('do not carry over', () => {
    expect(frozenDays(openOn(recordsOf([sessionOn('2026-12-31')], '2026-12-31')))).toEqual([
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  test("are not spent in a new month on last month's broken streak", () => {
    expect(frozenDays(openOn(recordsOf([sessionOn('2026-12-27')], '2026-12-27')))).toEqual([
      '2026-12-28',
      '2026-12-29',
    ]);
  });

  test.each([
    ['no streak', [], []],
    ['a streak that they could not save', ['2026-12-27'], ['2026-12-28', '2026-12-29']],
  ])('protect a streak begun while the check waited, after %s', (_, before, spent) => {
    const sessions = [...before, '2027-01-04'].map((day) => sessionOn(day));
    expect(frozenDays(openOn(recordsOf(sessions, '2026-12-27')))).toEqual([...spent, '2027-01-05']);
  });

  test('stay when premium lapses', () => {
    const lapsed = {
      ...openOn(recordsOf(fourDays, '2027-01-04')),
      entitlement: { ...PREMIUM, premium: false },
    };
    const sessions = [sessionOn(TODAY), ...lapsed.sessions];
    const nextDay = openOn({ ...lapsed, sessions }, '2027-01-07');
    expect(streakIn(nextDay)).toBe(5);
  });

  test.each([
    { part: 'sessions', month: '2027-01' },
    { part: 'sessions', month: '2026-12' },
    { part: 'freezes' },
    { part: 'settings' },
  ] as const)('wait while records cannot be read: %j', (unread) => {
    const faults = [{ ...unread, kind: 'unavailable' as const }];
    const after = openOn(recordsOf(fourDays, '2027-01-04'), TODAY, '12:00', faults);
    expect(after.freezes).toEqual([]);
    expect(after.settings.lastStreakCheckDate).toBe('2027-01-04');
  });

  test.each(['damaged', 'unavailable'] as const)(
    'wait for a plan that is %s, until it is known',
    (kind) => {
      const faults = [{ part: 'entitlement' as const, kind }];
      const unknown = recordsOf(fourDays, '2027-01-04', { entitlement: null });
      const waited = openOn(unknown, TODAY, '12:00', faults);
      const answered = openOn({ ...waited, entitlement: PREMIUM }, TODAY, '12:00', faults);
      expect(frozenDays(answered)).toEqual(['2027-01-05']);
    },
  );

  test.each([
    ['a plan past its end', true, '2027-01-06T11:00:00.000Z', '2027-01-04'],
    ['a plan at its end', true, '2027-01-06T12:00:00.000Z', '2027-01-04'],
    ['no plan that still runs', true, '2027-01-06T12:00:01.000Z', TODAY],
    ['no plan without an end', true, null, TODAY],
    ['no plan known to have lapsed', false, '2027-01-01T12:00:00.000Z', TODAY],
  ])('wait for the service about %s', (_, premium, expiresAt, checked) => {
    const entitlement = { ...PREMIUM, premium, expiresAt };
    const records = recordsOf(fourDays, '2027-01-04', { entitlement });
    const waiting = catchUp(records, momentOn(), { faults: [], isPlanUnconfirmed: true });
    expect(waiting.settings.lastStreakCheckDate).toBe(checked);
    expect(openOn(waiting).settings.lastStreakCheckDate).toBe(TODAY);
  });

  test("do not hold up a free user's check for other damage", () => {
    const free = recordsOf(fourDays, '2027-01-04', { entitlement: null });
    const after = openOn(free, TODAY, '12:00', [{ part: 'awards', kind: 'damaged' }]);
    expect(after.settings.lastStreakCheckDate).toBe(TODAY);
  });

  test.each([
    { part: 'sessions', month: '2026-11', kind: 'unavailable' },
    { part: 'sessions', month: '2027-01', kind: 'damaged' },
    { part: 'awards', kind: 'unavailable' },
  ] as const)('do not wait for %j', (fault) => {
    const after = openOn(recordsOf(fourDays, '2027-01-04'), TODAY, '12:00', [fault]);
    expect(frozenDays(after)).toEqual(['2027-01-05']);
  });
});
