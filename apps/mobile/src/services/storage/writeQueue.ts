/** Runs writes one at a time, in turn. A key waits once, however often it changes. */

const HANG_MS = 5000;

export interface Write {
  key: string;
  /** Lower turns go first, and a failure holds back the rest. */
  turn: number;
  /** Tried even behind a failure, since deleting is how a full store gets room. */
  canMakeRoom: boolean;
  run(): Promise<void>;
}

export class WriteQueue {
  private waiting = new Map<string, Write>();
  private round: { isHung: boolean } | null = null;

  constructor(private report: (outcome: 'saved' | 'failing') => void) {}

  get isEmpty(): boolean {
    return this.waiting.size === 0;
  }

  has(key: string): boolean {
    return this.waiting.has(key);
  }

  add(writes: readonly Write[]): void {
    for (const write of writes) {
      const turn = Math.max(write.turn, this.waiting.get(write.key)?.turn ?? write.turn);
      this.waiting.set(write.key, { ...write, turn });
    }
    void this.flush();
  }

  /** Does nothing while a round of writes is under way, unless that round has hung. */
  async flush(): Promise<void> {
    if (this.round && !this.round.isHung) return;
    const round = (this.round = { isHung: false });
    const failed = new Set<string>();
    for (let write = this.next(failed); write; write = this.next(failed)) {
      const isStored = await this.attempt(write, round);
      if (round !== this.round) return this.redo(write);
      if (isStored) failed.clear();
      else failed.add(write.key);
      if (isStored && this.waiting.get(write.key) === write) this.waiting.delete(write.key);
    }
    this.round = null;
    this.report(this.isEmpty ? 'saved' : 'failing');
  }

  private next(failed: ReadonlySet<string>): Write | undefined {
    return [...this.waiting.values()]
      .sort((a, b) => a.turn - b.turn)
      .find(({ key, canMakeRoom }) => failed.size === 0 || (canMakeRoom && !failed.has(key)));
  }

  private async attempt(write: Write, round: { isHung: boolean }): Promise<boolean> {
    const timer = setTimeout(() => {
      round.isHung = true;
      this.report('failing');
    }, HANG_MS);
    const [{ status }] = await Promise.allSettled([write.run()]);
    clearTimeout(timer);
    round.isHung = false;
    return status === 'fulfilled';
  }

  /** A hung write that ends after all may have landed on top of a newer one. */
  private redo(write: Write): void {
    this.waiting.set(write.key, { ...(this.waiting.get(write.key) ?? write) });
    if (!this.round) void this.flush();
  }
}
