import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import {
  awardsDue,
  awardsReachedBy,
  byNewest,
  daysFrom,
  DEFAULT_SETTINGS,
  freezesLeft,
  isCompleted,
  monthOf,
  reviewRecords,
  streaksOf,
  type CachedEntitlement,
  type Day,
  type Review,
  type ReviewInput,
  type Session,
  type StreakFreeze,
} from '../src';

const PREMIUM: CachedEntitlement = {
  premium: true,
  plan: 'lifetime',
  expiresAt: null,
  inTrial: false,
  checkedAt: '2026-01-01T06:00:00.000Z',
};

function recordsOf(
  sessions: Session[],
  lastStreakCheckDate: Day | null,
  fields: Partial<ReviewInput> = {},
): ReviewInput {
  return {
    sessions: [...sessions].sort(byNewest),
    checkIns: [],
    freezes: [],
    awards: [],
    settings: { ...DEFAULT_SETTINGS, lastStreakCheckDate },
    entitlement: PREMIUM,
    missing: { months: [], other: false },
    ...fields,
  };
}

function freezeOn(day: Day): StreakFreeze {
  return { id: day, coveredDate: day, monthKey: monthOf(day), appliedAt: `${day}T23:00:00.000Z` };
}

function reviewOn(records: ReviewInput, today = TODAY, time = '12:00'): Review {
  return reviewRecords(records, { today, now: Date.parse(`${today}T${time}:00Z`) });
}

/** The records once a review has been stored. */
function openOn(records: ReviewInput, today = TODAY, time = '12:00'): ReviewInput {
  const { ended, freezes, settings, awards } = reviewOn(records, today, time);
  return {
    ...records,
    sessions: records.sessions.map((each) => ended.find(({ id }) => id === each.id) ?? each),
    freezes: [...records.freezes, ...freezes],
    awards: [...records.awards, ...awards],
    settings: { ...records.settings, ...settings },
  };
}

const frozenDays = ({ freezes }: Pick<ReviewInput, 'freezes'>) =>
  freezes.map(({ coveredDate }) => coveredDate);
const streakIn = ({ sessions, freezes }: ReviewInput) =>
  streaksOf(sessions, freezes, TODAY).current;

describe('a running session', () => {
  const running = sessionOn(TODAY, { status: 'running' });

  test('goes on before zero', () => {
    expect(reviewOn(recordsOf([running], TODAY), TODAY, '06:59').ended).toEqual([]);
  });

  test('is completed past its end, and counts for the best streak and awards at once', () => {
    const endedAt = '2027-01-06T07:00:00.000Z';
    expect(reviewOn(recordsOf([running], TODAY), TODAY, '07:01')).toMatchObject({
      ended: [{ status: 'completed', endedAt }],
      settings: { bestStreak: 1 },
      awards: [{ hours: 1, reachedAt: endedAt }],
    });
  });

  test('that reached zero is completed even after the clock is set back', () => {
    const records = recordsOf([running], TODAY, { checkIns: [running] });
    expect(reviewOn(records, TODAY, '06:10').ended).toMatchObject([{ status: 'completed' }]);
  });

  test('is ended by a later start', () => {
    const later = sessionOn(TODAY, { status: 'running', startedAt: `${TODAY}T06:10:00.000Z` });
    expect(reviewOn(recordsOf([running, later], TODAY), TODAY, '06:20').ended).toMatchObject([
      { id: running.id, status: 'abandoned', endedAt: later.startedAt },
    ]);
  });

  describe('from 23:40', () => {
    const late = sessionOn('2027-01-05', {
      status: 'running',
      startedAt: '2027-01-05T23:40:00.000Z',
    });
    const afterMidnight = openOn(
      recordsOf([late, sessionOn('2027-01-04')], '2027-01-05'),
      TODAY,
      '00:10',
    );

    test('holds the check date and spends no freeze', () => {
      expect(afterMidnight.settings.lastStreakCheckDate).toBe('2027-01-05');
      expect(streakIn(afterMidnight)).toBe(1);
      const finished = openOn(afterMidnight, TODAY, '00:40');
      expect(finished.freezes).toEqual([]);
      expect(streakIn(finished)).toBe(2);
    });

    test('has its day frozen if it ends early', () => {
      const sessions = afterMidnight.sessions.map((each): Session =>
        each.id === late.id ? { ...each, status: 'abandoned' } : each,
      );
      expect(frozenDays(openOn({ ...afterMidnight, sessions }))).toEqual(['2027-01-05']);
    });
  });
});

describe('freezes', () => {
  const fourDays = runEnding('2027-01-04', 4);

  test('cover a missed day, add nothing to the streak and are told of', () => {
    const after = openOn(recordsOf(fourDays, '2027-01-04'));
    expect(frozenDays(after)).toEqual(['2027-01-05']);
    expect(streakIn(after)).toBe(4);
    expect(freezesLeft(after.freezes, '2027-01')).toBe(1);
    expect(after.settings).toMatchObject({
      lastStreakCheckDate: TODAY,
      untoldFreezeDays: ['2027-01-05'],
    });
  });

  test('cover the day of the last check too', () => {
    expect(frozenDays(openOn(recordsOf(fourDays, '2027-01-05')))).toEqual(['2027-01-05']);
  });

  test.each([
    ['for a free user', recordsOf(fourDays, '2027-01-04', { entitlement: null })],
    ['before any check', recordsOf(fourDays, null)],
    ['when the last check is later than today', recordsOf(fourDays, '2027-01-09')],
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

  test('stay when premium lapses', () => {
    const lapsed = {
      ...openOn(recordsOf(fourDays, '2027-01-04')),
      entitlement: { ...PREMIUM, premium: false },
    };
    expect(streakIn(openOn(lapsed))).toBe(4);
  });

  test.each([
    { months: ['2027-01'], other: false },
    { months: [], other: true },
  ])('wait while records cannot be read: %j', (missing) => {
    const after = openOn(recordsOf(fourDays, '2027-01-04', { missing }));
    expect(after.freezes).toEqual([]);
    expect(after.settings.lastStreakCheckDate).toBe('2027-01-04');
  });

  test('do not wait for an unreadable month long past', () => {
    const missing = { months: ['2026-06'], other: false };
    expect(frozenDays(openOn(recordsOf(fourDays, '2027-01-04', { missing })))).toEqual([
      '2027-01-05',
    ]);
  });
});

describe('awards', () => {
  test('a 45-minute session on top of 30 minutes reaches one hour', () => {
    const half = { plannedMinutes: 30, endedAt: '2027-01-05T06:30:00.000Z' };
    const session = sessionOn(TODAY, { plannedMinutes: 45 });
    expect(awardsDue([half], [])).toEqual([]);
    const awards = awardsDue([half, session], []);
    expect(awards).toEqual([{ hours: 1, reachedAt: session.endedAt }]);
    expect(awardsReachedBy(session, awards)).toEqual(awards);
    expect(awardsReachedBy(sessionOn('2027-01-07'), awards)).toEqual([]);
  });

  test('each threshold is dated by the session that crossed it', () => {
    const sessions = runEnding(TODAY, 501);
    expect(reviewOn(recordsOf(sessions, TODAY)).awards).toEqual(
      [1, 5, 10, 25, 50, 100, 250, 500].map((hours) => ({
        hours,
        reachedAt: sessions[hours - 1]?.endedAt,
      })),
    );
  });

  test('sessions ended early earn none', () => {
    expect(reviewOn(recordsOf(runEnding(TODAY, 9, { status: 'abandoned' }), TODAY)).awards).toEqual(
      [],
    );
  });

  test('they and the best streak outlive deleted sessions, and are not earned again', () => {
    const before = openOn(recordsOf(runEnding(TODAY, 5), TODAY));
    const after = openOn({ ...before, sessions: [sessionOn(TODAY)] });
    expect(after.awards.map(({ hours }) => hours)).toEqual([1, 5]);
    expect(after.settings.bestStreak).toBe(5);
  });
});

describe('over any run of days', () => {
  const steps = fc.array(
    fc.record({
      status: fc.constantFrom<Session['status'] | null>(
        'completed',
        'running',
        'abandoned',
        null,
        null,
      ),
      opens: fc.boolean(),
      premium: fc.constantFrom(true, true, true, false),
      deletesOldest: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 10, maxLength: 60, size: 'max' },
  );

  function forEachOpening(
    check: (before: ReviewInput, after: ReviewInput, today: Day) => void,
  ): void {
    const property = fc.property(steps, (plan) => {
      const days = daysFrom('2026-12-20', plan.length);
      let records = recordsOf([], null);
      for (const [index, { status, opens, premium, deletesOldest }] of plan.entries()) {
        const today = days[index] as Day;
        const kept = deletesOldest ? records.sessions.slice(0, -1) : records.sessions;
        const sessions = status ? [sessionOn(today, { status }), ...kept] : kept;
        const before = { ...records, sessions, entitlement: { ...PREMIUM, premium } };
        records = opens ? openOn(before, today, '06:30') : before;
        if (opens) check(before, records, today);
      }
    });
    fc.assert(property, { seed: 20270106, numRuns: 60 });
  }

  test('no month has over two freezes, and none is on today or a counted day', () => {
    forEachOpening((_, after, today) => {
      const frozen = frozenDays(after);
      const counted = after.sessions.filter(isCompleted).map(({ localDate }) => localDate);
      expect(new Set(frozen).size).toBe(frozen.length);
      expect(frozen.filter((day) => day >= today || counted.includes(day))).toEqual([]);
      for (const month of new Set(frozen.map(monthOf))) {
        expect(frozen.filter((day) => day.startsWith(month)).length).toBeLessThanOrEqual(2);
      }
    });
  });

  test('reviewing twice changes nothing', () => {
    forEachOpening((_, after, today) => {
      expect(reviewOn(after, today, '06:30')).toEqual({
        ended: [],
        freezes: [],
        settings: {},
        awards: [],
      });
    });
  });

  test('the best streak never falls, nor lags the current one', () => {
    forEachOpening((before, after, today) => {
      const { current } = streaksOf(after.sessions, after.freezes, today);
      expect(after.settings.bestStreak).toBeGreaterThanOrEqual(
        Math.max(before.settings.bestStreak, current),
      );
    });
  });

  test('no award is given twice', () => {
    forEachOpening((_, { awards }) => {
      expect(new Set(awards.map(({ hours }) => hours)).size).toBe(awards.length);
    });
  });
});
