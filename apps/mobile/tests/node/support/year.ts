/** A seeded year of use on a phone that kills the app and fails its writes at random. */

import { expect } from '@jest/globals';
import {
  ACTIVITIES,
  isRunning,
  MOODS,
  SESSION_LENGTHS,
  streaksNow,
  type Session,
  type SessionLog,
} from '@morning/rules';
import { DAY, MINUTE } from '../../../../../testing/histories';
import { chance, pick, seededRandom } from '../../../../../testing/random';
import { setZone } from '../../support/zoneDouble';
import { randomFaults, type Tally } from './faults';
import { Ledger, logFact } from './ledger';
import { Phone, settle } from './phone';
import { expectedAtLaunch } from './reference';

const START = '2027-01-01T06:00:00.000Z';
const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'];

export class Year {
  private phone;
  private ledger = new Ledger();
  private random;
  private paidUntil = 0;
  private wasPremium = false;

  constructor(
    platform: string,
    private seed: number,
    private tally: Tally,
  ) {
    this.phone = new Phone(platform, START);
    this.random = seededRandom(seed * 7919);
    this.phone.disk.beforeWrite = randomFaults(this.random, tally);
  }

  async live() {
    await this.relaunch();
    for (let day = 0; day < 365; day += 1) {
      if (this.chance(0.02)) day += this.pick([1, 2, 5]);
      const hour = this.chance(0.1) ? 16.7 : this.random(0, 3);
      this.phone.pass(Date.parse(START) + day * DAY + Math.round(hour * 60) * MINUTE - Date.now());
      if (this.chance(0.04)) setZone(this.pick(ZONES));
      if (this.chance(0.04)) await this.openOnWrongDate();
      if (this.chance(0.03)) this.phone.pass(this.pick([-3, -1, 2]) * DAY);
      await this.open();
      await this.checkIn();
      if (this.chance(0.88)) await this.morning();
      if (this.chance(0.25)) await this.correct();
      if (this.chance(0.05)) await this.buy();
    }
    await this.relaunch();
    this.tally.freezes += this.phone.state.freezes.length;
    this.tally.awards += this.phone.state.awards.length;
  }

  private chance(odds: number) {
    return chance(this.random, odds);
  }

  private pick<Item>(items: readonly Item[]) {
    return pick(this.random, items);
  }

  private anyLog(): SessionLog {
    return {
      mood: this.pick(MOODS).id,
      activities: ACTIVITIES.filter(() => this.chance(0.4)).map(({ id }) => id),
      note: `朝 ${this.random(0, 1)}`,
    };
  }

  private audit() {
    const { state, disk, sessions, today } = this.phone;
    const broken = this.ledger.audit(state, !state.isWriteFailing && !disk.isKilled);
    if (sessions.filter(isRunning).length > 1) broken.push('two sessions are running');
    expect(broken.map((text) => `Seed ${this.seed}, ${today}: ${text}`)).toEqual([]);
  }

  /** However often a launch is killed, it must end as the first would have. */
  private async relaunch() {
    const { phone, seed } = this;
    const { today } = phone;
    const expected = expectedAtLaunch(phone.disk.values, Date.now(), today);
    do {
      this.tally.launches += 1;
      await phone.launch();
      this.audit();
      const { freezes, awards, settings } = phone.state;
      expect({
        seed,
        today: phone.state.moment.today,
        streak: streaksNow(phone.state, phone.state.moment).current,
        best: settings.bestStreak ?? 0,
        frozen: freezes.map(({ coveredDate }) => coveredDate).sort(),
        awards: awards.map(({ hours }) => hours).sort((a, b) => a - b),
      }).toEqual({ seed, today, ...expected });
    } while (phone.disk.isKilled);

    const isPremium = phone.state.entitlement?.premium ?? false;
    if (Date.now() < this.paidUntil) expect(isPremium).toBe(true);
    if (this.wasPremium && !isPremium) this.tally.lapses += 1;
    this.wasPremium = isPremium;
  }

  /** Waits for an action to finish or be killed. */
  private async act(action: () => unknown) {
    action();
    await settle();
    if (this.phone.disk.isKilled || this.chance(0.04)) await this.relaunch();
    else this.audit();
  }

  private open() {
    return this.chance(0.25) ? this.relaunch() : this.act(() => this.phone.foreground());
  }

  private async openOnWrongDate() {
    const error = this.pick([-365, -40, -7, 7, 40, 365]) * DAY;
    this.tally.wrongDates += 1;
    this.phone.pass(error);
    await this.open();
    this.phone.pass(-error);
  }

  private async morning() {
    const { phone } = this;
    const minutes = this.pick(SESSION_LENGTHS);
    await this.act(() => phone.app.startSession(minutes));
    if (this.chance(0.05)) setZone(this.pick(ZONES));
    if (this.chance(0.03)) phone.pass(-120 * MINUTE);
    if (this.chance(0.1)) {
      phone.pass(12 * MINUTE);
      this.tally.earlyEnds += 1;
      await this.act(() => phone.app.endSessionEarly());
    } else if (this.chance(0.95)) {
      phone.pass(minutes * MINUTE);
      await this.open();
      await this.checkIn();
    }
  }

  private async checkIn() {
    const { phone, ledger } = this;
    const owed = () => phone.app.selectCheckIn(phone.state);
    for (let first = owed(); first; first = owed()) {
      const typed = this.anyLog();
      ledger.allow(`draft ${first.id}`, logFact(typed));
      await this.act(() => phone.app.changeCheckInDraft(first.id, () => typed));

      const draft = owed();
      if (!draft) return;
      const how = this.chance(0.8) ? 'save' : 'skip';
      const log = logFact({ ...draft, mood: how === 'save' ? draft.mood : null });
      ledger.allow(`log ${draft.id}`, log);
      ledger.allow(`draft ${draft.id}`, undefined);
      // An edit from before this save must not undo it.
      ledger.allow(`edit ${draft.id}`, undefined);
      this.tally.checkIns += 1;
      await this.act(() => phone.app.closeCheckIn(draft.id, how));
    }
  }

  private async correct() {
    const { sessions, state } = this.phone;
    const session = this.pick(this.chance(0.7) ? sessions.slice(0, 2) : sessions);
    if (!session || isRunning(session) || state.checkIns.length > 0) return;
    await (this.chance(0.7) ? this.edit(session) : this.remove(session));
  }

  private async edit({ id }: Session) {
    const log = this.anyLog();
    this.ledger.allow(`edit ${id}`, logFact(log));
    await this.act(() => this.phone.app.changeEditDraft(id, () => log));
    this.tally.edits += 1;
    const unsaved = this.phone.state.editDrafts.find((edit) => edit.id === id);
    if (unsaved) this.ledger.allow(`log ${id}`, logFact(unsaved));
    this.ledger.allow(`edit ${id}`, undefined);
    // If a kill has brought a check-in back, its screen stands in the form's way.
    if (this.phone.state.checkIns.length === 0)
      await this.act(() => this.phone.app.saveEditDraft(id));
  }

  private remove(session: Session) {
    const names = ['start', 'end', 'log', 'edit'].map((part) => `${part} ${session.id}`);
    for (const name of names) this.ledger.allow(name, undefined);
    this.tally.deletions += 1;
    return this.act(() => this.phone.app.deleteSession(session.id));
  }

  private async buy() {
    if (this.phone.state.entitlement?.premium) return;
    this.paidUntil = 0;
    const { transact, usePurchaseStore } = this.phone.app;
    const before = usePurchaseStore.getState().lastReply;
    await this.act(() => transact('monthly'));
    if (usePurchaseStore.getState().lastReply === before) return;
    this.tally.purchases += 1;
    this.paidUntil = Date.now() + 27 * DAY;
  }
}
