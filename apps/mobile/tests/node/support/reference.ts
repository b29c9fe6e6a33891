/** Streaks, freezes and awards worked out the slow way, a day at a time, from the stored text. */

import type { Day, Session, Settings } from '@morning/rules';
import { DAY, MINUTE } from '../../../../../testing/histories';

const nextDay = (day: Day) => new Date(Date.parse(day) + DAY).toISOString().slice(0, 10);

export function expectedAtLaunch(values: Map<string, string>, now: number, today: Day) {
  const read = <Value>(key: string, empty: Value): Value =>
    JSON.parse(values.get(`morning:${key}`) ?? 'null') ?? empty;
  const owed = read<Session[]>('checkIn', []).map(({ id }) => id);
  const settings = read<Partial<Settings>>('settings', {});
  const isPremium = read('entitlement', { premium: false }).premium;
  const frozen = read<{ coveredDate: Day }[]>('freezes', []).map((each) => each.coveredDate);
  const held = read<{ hours: number }[]>('awards', []).map(({ hours }) => hours);
  const sessions = [...values]
    .filter(([key]) => key.startsWith('morning:sessions:'))
    .flatMap(([, text]) => JSON.parse(text) as Session[]);

  const isDue = ({ id, startedAt, plannedMinutes }: Session) =>
    owed.includes(id) || now >= Date.parse(startedAt) + plannedMinutes * MINUTE;
  const completed = sessions.filter(
    (each) => each.status === 'completed' || (each.status === 'running' && isDue(each)),
  );
  const runningDay = sessions.find((each) => each.status === 'running' && !isDue(each))?.localDate;
  const counted = new Set(completed.map(({ localDate }) => localDate));
  const checkedFrom = settings.lastStreakCheckDate ?? today;

  let streak = 0;
  let best = settings.bestStreak ?? 0;
  for (let day = [...counted].sort()[0] ?? today; day <= today; day = nextDay(day)) {
    if (counted.has(day)) {
      streak += 1;
    } else if (streak > 0 && day !== today && day !== runningDay && !frozen.includes(day)) {
      const used = frozen.filter((other) => other.slice(0, 7) === day.slice(0, 7)).length;
      const isChecked = day >= checkedFrom && day < (runningDay ?? today);
      if (isPremium && isChecked && used < 2) frozen.push(day);
      else streak = 0;
    }
    best = Math.max(best, streak);
  }

  const minutes = completed.reduce((sum, { plannedMinutes }) => sum + plannedMinutes, 0);
  return {
    streak,
    best,
    frozen: frozen.sort(),
    awards: [1, 5, 10, 25, 50, 100, 250, 500].filter(
      (hours) => held.includes(hours) || minutes >= hours * 60,
    ),
  };
}
