/** Streaks, freezes and awards worked out the slow way, a day at a time, from the stored text. */

import type { Day, Entitlement, Session, Settings } from '@morning/rules';
import { addMonths } from 'date-fns/addMonths';
import { DAY, MINUTE } from '../../../../../testing/histories';

const nextDay = (day: Day) => new Date(Date.parse(day) + DAY).toISOString().slice(0, 10);

/** The last day that freezes cover, for a plan that is always monthly. */
function lastCoveredDay(cached: Entitlement | null, bought: Entitlement | null, now: number) {
  const dayOf = (time: number) => new Intl.DateTimeFormat('sv-SE').format(time);
  if (!cached?.expiresAt) return '';
  const cachedEnd = Date.parse(cached.expiresAt);
  if (!cached.premium || cachedEnd > now) return dayOf(cachedEnd - 1);
  return dayOf(+addMonths(bought!.expiresAt!, bought!.inTrial ? 1 : 0) - 1);
}

export function expectedAtLaunch(values: Map<string, string>, now: number, today: Day) {
  const read = <Value>(key: string, empty: Value): Value =>
    JSON.parse(values.get(`morning:${key}`) ?? 'null') ?? empty;
  const owed = read<Session[]>('checkIn', []).map(({ id }) => id);
  const settings = read<Partial<Settings>>('settings', {});
  const lastCovered = lastCoveredDay(read('entitlement', null), read('purchases', null), now);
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
  const begunDays = completed
    .filter(({ startedAt }) => Date.parse(startedAt) <= now)
    .map(({ localDate }) => localDate);
  const lastDay = [today, ...begunDays].sort().at(-1)!;

  let streak = 0;
  let best = settings.bestStreak ?? 0;
  for (let day = [...counted].sort()[0] ?? today; day <= lastDay; day = nextDay(day)) {
    if (counted.has(day)) {
      streak += 1;
    } else if (streak > 0 && day !== lastDay && day !== runningDay && !frozen.includes(day)) {
      const used = frozen.filter(
        (other) => other.slice(0, 7) === day.slice(0, 7) && other < today && !counted.has(other),
      );
      const isChecked = day >= checkedFrom && day < today && day < (runningDay ?? today);
      if (day <= lastCovered && isChecked && used.length < 2) frozen.push(day);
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
