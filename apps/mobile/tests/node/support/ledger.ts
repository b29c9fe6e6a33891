/** What the app has told the user is saved, as named facts that must stay true. */

import type { Records, SessionLog } from '@morning/rules';

/** `undefined` says that the record is gone. */
type Fact = string | undefined;

export const logFact = ({ mood, activities, note }: SessionLog) => `${mood}|${activities}|${note}`;

function factsOf({ sessions, checkIns, editDrafts, freezes, awards }: Records) {
  const facts = new Map<string, string>();
  for (const session of sessions) {
    const { id, startedAt, localDate, plannedMinutes, status, endedAt } = session;
    facts.set(`start ${id}`, `${startedAt} ${localDate} ${plannedMinutes}`);
    facts.set(`log ${id}`, logFact(session));
    if (status !== 'running') facts.set(`end ${id}`, `${status} ${endedAt}`);
  }
  for (const draft of checkIns) facts.set(`draft ${draft.id}`, logFact(draft));
  for (const edit of editDrafts) facts.set(`edit ${edit.id}`, logFact(edit));
  for (const freeze of freezes) facts.set(`freeze ${freeze.coveredDate}`, freeze.id);
  for (const award of awards) facts.set(`award ${award.hours}`, award.reachedAt);
  return facts;
}

export class Ledger {
  private allowed = new Map<string, Fact[]>();

  /** The user asked for a change and has not been told that it is saved: either may be found. */
  allow(name: string, fact: Fact) {
    this.allowed.get(name)?.push(fact);
  }

  /** Lists the broken promises. With `isSaved`, all that is shown becomes a promise. */
  audit(records: Records, isSaved: boolean) {
    const facts = factsOf(records);
    const broken: string[] = [];
    for (const [name, allowed] of this.allowed) {
      const fact = facts.get(name);
      if (!allowed.includes(fact)) broken.push(`${name} is ${fact}, not ${allowed.map(String)}`);
    }
    if (!isSaved) return broken;
    for (const name of [...this.allowed.keys(), ...facts.keys()]) {
      this.allowed.set(name, [facts.get(name)]);
    }
    return broken;
  }
}
