import { describe, expect, test } from '@jest/globals';
import { DAY } from '../../../testing/histories';
import {
  afterBuying,
  entitlementAt,
  entryOf,
  hasTrial,
  isLocked,
  isUnverified,
  PLANS,
  settingsInForce,
  SOUNDS,
  THEMES,
  type CachedEntitlement,
} from '../src';

const PREMIUM: CachedEntitlement = {
  premium: true,
  plan: 'monthly',
  expiresAt: '2020-02-01T12:00:00.000Z',
  inTrial: false,
  checkedAt: '2020-01-01T06:00:00.000Z',
};
const LAPSED = { ...PREMIUM, premium: false };

test('the defaults are 60 minutes, five days, Lavender Dawn, Rain and the chime', () => {
  expect(settingsInForce({}, null)).toMatchObject({
    defaultMinutes: 60,
    weeklyGoal: 5,
    themeId: 'lavender-dawn',
    soundId: 'rain',
    chimeOn: true,
  });
});

test('a free user has the dark themes and three sounds locked', () => {
  const locked = [...THEMES, ...SOUNDS].filter((entry) => isLocked(entry, null));
  expect(locked.map(({ label }) => label)).toEqual([
    'Midnight',
    'Rose Quartz',
    'Deep Ocean',
    'Forest',
    'Ocean',
    'Fireplace',
  ]);
});

test('locked choices hold with premium and fall back on a lapse', () => {
  const chosen = { themeId: 'midnight', soundId: 'forest', weeklyGoal: 3 } as const;
  expect(settingsInForce(chosen, PREMIUM)).toMatchObject(chosen);
  expect(settingsInForce(chosen, LAPSED)).toMatchObject({
    themeId: 'lavender-dawn',
    soundId: 'rain',
    weeklyGoal: 3,
  });
});

test('free choices stay on a lapse', () => {
  const chosen = { themeId: 'sage-mist', soundId: null } as const;
  expect(settingsInForce(chosen, LAPSED)).toMatchObject(chosen);
});

test.each([
  ['renewing early keeps the days left', PREMIUM, 'monthly', '2020-01-20', '2020-03-01'],
  ['after a lapse the period starts anew', PREMIUM, 'monthly', '2020-06-10', '2020-07-10'],
  [
    'the period that followed a trial counts',
    { ...PREMIUM, inTrial: true },
    'annual',
    '2020-02-10',
    '2021-03-01',
  ],
  [
    'Lifetime ends a trial for good',
    { ...PREMIUM, inTrial: true },
    'lifetime',
    '2020-01-28',
    undefined,
  ],
  [
    'nothing takes Lifetime away',
    { ...PREMIUM, plan: 'lifetime', expiresAt: null },
    'monthly',
    '2020-01-28',
    undefined,
  ],
] as const)('%s', (_, held, plan, day, lastDay) => {
  const bought = afterBuying(plan, held, Date.parse(`${day}T12:00Z`));
  expect([bought.premium, bought.inTrial, bought.expiresAt?.slice(0, 10)]).toEqual([
    true,
    false,
    lastDay,
  ]);
});

describe('a first purchase', () => {
  const BOUGHT_AT = Date.parse('2020-01-01T12:00Z');
  const TRIAL_END = BOUGHT_AT + 7 * DAY;
  const trial = () => afterBuying('monthly', null, BOUGHT_AT);

  test('has a trial, unless it is Lifetime, and no later one has', () => {
    expect(PLANS.map(({ id }) => hasTrial(id, null))).toEqual([true, true, false]);
    expect(PLANS.map(({ id }) => hasTrial(id, LAPSED))).toEqual([false, false, false]);
  });

  test.each([
    ['is on trial for seven days', TRIAL_END - 1, true, true, '2020-01-08'],
    ['then runs for its period', TRIAL_END, true, false, '2020-02-08'],
    ['then lapses, and says when', TRIAL_END + 31 * DAY, false, false, '2020-02-08'],
  ])('%s', (_, now, premium, inTrial, end) => {
    const expiresAt = `${end}T12:00:00.000Z`;
    expect(entitlementAt(trial(), now)).toEqual({ premium, inTrial, expiresAt, plan: 'monthly' });
  });

  test('gives way to a plan bought during its trial, which keeps the trial', () => {
    expect(afterBuying('annual', trial(), BOUGHT_AT + DAY)).toEqual({ ...trial(), plan: 'annual' });
  });
});

test('an id that no catalog has is refused by name', () => {
  expect(() => entryOf(PLANS, 'weekly')).toThrow('weekly');
});

test('the cache is trusted for seven days, and premium stays as last known after that', () => {
  const limit = Date.parse(PREMIUM.checkedAt) + 7 * DAY;
  expect(isUnverified(PREMIUM, limit)).toBe(false);
  expect(isUnverified(PREMIUM, limit + 1)).toBe(true);
  expect(isUnverified(null, limit + 1)).toBe(false);
  expect(isLocked({ premium: true }, PREMIUM)).toBe(false);
});
