import { expect, test } from '@jest/globals';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import { afterStart, shiftDay } from '../src';
import { momentOn, recordsOf } from './support/records';

const CHOICES = { id: 'new', plannedMinutes: 45, soundId: 'forest' } as const;
const AHEAD = '2028-01-10';

test('Start adds a running session on top, and leaves the settings unwritten', () => {
  const before = recordsOf(runEnding('2027-01-05', 2), TODAY);
  const after = afterStart(before, CHOICES, momentOn());
  expect(after.sessions).toMatchObject([
    { ...CHOICES, status: 'running', localDate: TODAY },
    ...before.sessions,
  ]);
  expect(after.settings).toBe(before.settings);
});

test('no second session starts while one runs', () => {
  const records = recordsOf([sessionOn(TODAY, { status: 'running' }), sessionOn('2027-01-05')]);
  expect(afterStart(records, CHOICES, momentOn())).toBe(records);
});

test.each([
  ['comes back to today', [], AHEAD, TODAY],
  ['comes back past seven counted days', runEnding(shiftDay(TODAY, 7), 8), AHEAD, TODAY],
  ['stays beyond eight', runEnding(shiftDay(TODAY, 8), 8), AHEAD, AHEAD],
  ['comes back past early ends', runEnding(AHEAD, 8, { status: 'abandoned' }), AHEAD, TODAY],
  ['counts a day ahead once', [...runEnding(AHEAD, 7), sessionOn(AHEAD)], AHEAD, TODAY],
  ['stays where a check is still waiting', [], '2027-01-02', '2027-01-02'],
  ['stays unset', [], null, null],
])('at Start the check date %s', (_, sessions, before, after) => {
  const { settings } = afterStart(recordsOf(sessions, before), CHOICES, momentOn());
  expect(settings.lastStreakCheckDate).toBe(after);
});
