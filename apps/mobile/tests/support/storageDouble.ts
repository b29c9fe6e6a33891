/** AsyncStorage with Android's limits, and with faults on demand. It outlives the app's process. */

const READ_LIMIT = 2 * 1024 * 1024;

export class Disk {
  values = new Map<string, string>();
  unreadable = new Set<string>();
  capacity = 64 * 1024 * 1024;
  beforeWrite: (key: string) => 'ok' | 'fail' | 'kill' = () => 'ok';
  isKilled = false;
  private process = 0;

  kill() {
    this.process += 1;
    this.isKilled = true;
  }

  /** The storage of a new process. Calls from an earlier one never return. */
  connect() {
    const own = (this.process += 1);
    this.isKilled = false;
    const call = async <Result>(work: () => Result): Promise<Result> => {
      await Promise.resolve();
      const result = own === this.process ? work() : undefined;
      return own === this.process ? (result as Result) : new Promise(() => undefined);
    };
    return {
      getAllKeys: () => call(() => [...this.values.keys()]),
      getItem: (key: string) => call(() => this.read(key)),
      setItem: (key: string, value: string) => call(() => this.write(key, value)),
      removeItem: (key: string) => call(() => this.write(key, null)),
      multiRemove: (keys: string[]) => call(() => keys.forEach((key) => this.write(key, null))),
    };
  }

  private read(key: string) {
    const value = this.values.get(key) ?? null;
    if (this.unreadable.has(key) || Buffer.byteLength(value ?? '') > READ_LIMIT) {
      throw new Error(`Cannot read ${key}`);
    }
    return value;
  }

  private write(key: string, value: string | null) {
    if (this.isKilled) return;
    const outcome = this.beforeWrite(key);
    if (outcome === 'kill') return this.kill();
    if (outcome === 'fail') throw new Error(`Cannot write ${key}`);
    if (value === null) return void this.values.delete(key);
    let size = Buffer.byteLength(value);
    for (const [other, text] of this.values) if (other !== key) size += Buffer.byteLength(text);
    if (size > this.capacity) throw new Error('The disk is full');
    this.values.set(key, value);
  }
}
