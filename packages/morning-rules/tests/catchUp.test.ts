import { describe, expect, test } from '@jest/globals';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import { awardsDue, awardsReachedBy, runningSession, sessionBehind, type Session } from '../src';
import { momentOn, recordsOf, openOn, frozenDays, streakIn } from './support/records';

describe('a running session', () => {
  const running = sessionOn(TODAY, { status: 'running' });

  test('goes on before zero', () => {
    expect(openOn(recordsOf([running], TODAY), TODAY, '06:59').sessions).toEqual([running]);
  });

  test('is completed past its end, and counts for the best streak and awards at once', () => {
    const endedAt = '2027-01-06T07:00:00.000Z';
    expect(openOn(recordsOf([running], TODAY), TODAY, '07:01')).toMatchObject({
      sessions: [{ status: 'completed', endedAt }],
      checkIns: [{ id: running.id }],
      settings: { bestStreak: 1 },
      awards: [{ hours: 1, reachedAt: endedAt }],
    });
  });

  test('that reached zero is completed even after the clock is set back', () => {
    const records = recordsOf([running], TODAY, { checkIns: [running] });
    expect(openOn(records, TODAY, '06:10')).toMatchObject({
      sessions: [{ status: 'completed' }],
      checkIns: [running],
    });
  });

  test('is ended by a later start', () => {
    const later = sessionOn(TODAY, { status: 'running', startedAt: `${TODAY}T06:10:00.000Z` });
    expect(openOn(recordsOf([running, later], TODAY), TODAY, '06:20').sessions).toMatchObject([
      later,
      { id: running.id, status: 'abandoned', endedAt: later.startedAt },
    ]);
  });

  test('owes no check-in if a later start ended it', () => {
    const later = sessionOn(TODAY, { status: 'running', startedAt: `${TODAY}T06:10:00.000Z` });
    expect(openOn(recordsOf([running, later], TODAY), TODAY, '06:20').checkIns).toEqual([]);
  });

  test.each([
    ['today', TODAY, '06:00', '06:30'],
    ['yesterday, far to the west', '2027-01-05', '11:30', '12:30'],
    ['a day to come, under a clock since set back', '2027-03-01', '06:00', '05:00'],
  ])('is found when it is dated %s', (_, day, start, time) => {
    const session = sessionOn(day, { status: 'running', startedAt: `${TODAY}T${start}:00.000Z` });
    const { sessions } = recordsOf([...runEnding('2027-01-20', 30), session]);
    expect(runningSession(sessions, momentOn(TODAY, time))).toBe(session);
  });

  describe('from 23:40', () => {
    const late = sessionOn('2027-01-05', {
      status: 'running',
      startedAt: '2027-01-05T23:40:00.000Z',
    });
    const afterMidnight = () =>
      openOn(recordsOf([late, sessionOn('2027-01-04')], '2027-01-05'), TODAY, '00:10');

    test('holds the check date and spends no freeze', () => {
      expect(afterMidnight().settings.lastStreakCheckDate).toBe('2027-01-05');
      expect(streakIn(afterMidnight())).toBe(1);
      const finished = openOn(afterMidnight(), TODAY, '00:40');
      expect(finished.freezes).toEqual([]);
      expect(streakIn(finished)).toBe(2);
    });

    test('has its day frozen if it ends early', () => {
      const sessions = afterMidnight().sessions.map((each): Session =>
        each.id === late.id ? { ...each, status: 'abandoned' } : each,
      );
      expect(frozenDays(openOn({ ...afterMidnight(), sessions }))).toEqual(['2027-01-05']);
    });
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
    expect(openOn(recordsOf(sessions, TODAY)).awards).toEqual(
      [1, 5, 10, 25, 50, 100, 250, 500].map((hours) => ({
        hours,
        reachedAt: sessions[hours - 1]?.endedAt,
      })),
    );
  });

  test('the next one is earned while the first is held, and names its session', () => {
    const first = openOn(recordsOf(runEnding('2027-01-02', 1), TODAY));
    const { sessions, awards } = openOn({
      ...first,
      sessions: runEnding('2027-01-07', 6).reverse(),
    });
    expect(awards.map((award) => sessionBehind(award, sessions)?.localDate)).toEqual([
      '2027-01-02',
      TODAY,
    ]);
    expect(sessionBehind(awards[0], sessions.slice(0, -1))).toBeUndefined();
  });

  test('sessions ended early earn none', () => {
    expect(openOn(recordsOf(runEnding(TODAY, 9, { status: 'abandoned' }), TODAY)).awards).toEqual(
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
