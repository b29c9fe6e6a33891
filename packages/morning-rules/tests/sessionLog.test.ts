import { expect, test } from '@jest/globals';
import { sessionOn, TODAY } from '../../../testing/histories';
import {
  activitiesLastTime,
  byNewest,
  isSameLog,
  listedSessions,
  toggleActivity,
  withLog,
} from '../src';

test("ticking keeps the catalog's order, and ticking again removes", () => {
  expect(toggleActivity(['walked'], 'stretched')).toEqual(['stretched', 'walked']);
  expect(toggleActivity(['walked'], 'walked')).toEqual([]);
});

test('an edit stores each activity once and changes nothing but the log', () => {
  const session = sessionOn(TODAY, { mood: 'calm' });
  const updatedAt = '2027-02-01T09:00:00.000Z';
  const edited = withLog(
    session,
    { mood: null, activities: ['walked', 'read', 'walked'], note: 'Tea' },
    Date.parse(updatedAt),
  );
  expect(edited).toEqual({
    ...session,
    mood: null,
    activities: ['read', 'walked'],
    note: 'Tea',
    updatedAt,
  });
});

test('logs differ by mood, note or activities, but not by their order', () => {
  const log = sessionOn(TODAY, { activities: ['read', 'walked'] });
  expect(isSameLog(log, { ...log, activities: ['walked', 'read'] })).toBe(true);
  expect(isSameLog(log, { ...log, activities: ['read'] })).toBe(false);
  expect(isSameLog(log, { ...log, mood: 'calm' })).toBe(false);
  expect(isSameLog(log, { ...log, note: ' ' })).toBe(false);
});

const first = sessionOn('2027-01-04', { activities: ['read'] });
const rested = sessionOn('2027-01-05');
const abandoned = sessionOn('2027-01-05', {
  status: 'abandoned',
  startedAt: '2027-01-05T09:00:00.000Z',
  activities: ['walked'],
});
const history = [rested, sessionOn(TODAY, { status: 'running' }), first, abandoned].sort(byNewest);

test('History lists finished sessions newest first, or those with one activity', () => {
  expect(listedSessions(history)).toEqual([abandoned, rested, first]);
  expect(listedSessions(history, 'walked')).toEqual([abandoned]);
});

test("last time's activities come from the latest earlier session that has any", () => {
  expect(activitiesLastTime(history, abandoned)).toEqual(['read']);
  expect(activitiesLastTime(history, first)).toEqual([]);
});
