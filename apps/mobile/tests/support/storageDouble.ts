/** AsyncStorage as each platform's native code behaves, with faults on demand. It outlives the app. */

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

export class Disk {
  values = new Map<string, string>();
  unreadable = new Set<string>();
  capacity = 64 * 1024 * 1024;
  beforeWrite: (key: string) => 'ok' | 'fail' | 'kill' = () => 'ok';
  /** Holds up a write before it takes effect, or a read's answer, until its promise is kept. */
  holdUp: (call: 'read' | 'write', key: string) => Promise<unknown> | void = () => undefined;
  /** Such as "write morning:settings". */
  calls: string[] = [];
  isKilled = false;
  private process = 0;
  /** What iOS answers until the process ends: a value whose write failed, or null after a failed read. */
  private cache = new Map<string, string | null>();

  constructor(readonly platform: string) {}

  kill() {
    this.process += 1;
    this.isKilled = true;
  }

  /** The storage of a new process. Calls from an earlier one never return. */
  connect() {
    const own = (this.process += 1);
    this.isKilled = false;
    this.cache.clear();
    this.calls = [];
    const call = async <Result>(kind: 'read' | 'write', key: string, work: () => Result) => {
      this.calls.push(`${kind} ${key}`);
      await (kind === 'write' && this.holdUp(kind, key));
      const result = own === this.process ? work() : undefined;
      await (kind === 'read' && this.holdUp(kind, key));
      return own === this.process ? (result as Result) : new Promise(() => undefined);
    };
    return {
      getAllKeys: () => call('read', 'keys', () => this.keys()),
      getItem: (key: string) => call('read', key, () => this.read(key)),
      setItem: (key: string, value: string) => call('write', key, () => this.write(key, value)),
      removeItem: (key: string) => call('write', key, () => this.write(key, null)),
      multiRemove: (keys: string[]) =>
        call('write', 'keys', () => keys.forEach((key) => this.write(key, null))),
    };
  }

  private keys() {
    const entries = [...new Map([...this.values, ...this.cache])];
    return entries.filter(([, value]) => value !== null).map(([key]) => key);
  }

  private fail(key: string, cached: string | null, message: string): never {
    if (this.platform === 'ios') this.cache.set(key, cached);
    throw new Error(`${message}: ${key}`);
  }

  private read(key: string) {
    if (this.cache.has(key)) return this.cache.get(key);
    const value = this.values.get(key) ?? null;
    const isTooBig =
      this.platform === 'android' && Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT;
    if (this.unreadable.has(key) || isTooBig) this.fail(key, null, 'Cannot read');
    return value;
  }

  private write(key: string, value: string | null) {
    if (this.isKilled) return;
    const outcome = this.beforeWrite(key);
    if (outcome === 'kill') return this.kill();
    if (outcome === 'fail') this.fail(key, value, 'Cannot write');
    if (value !== null && this.sizeWith(key, value) > this.capacity)
      this.fail(key, value, 'No room');
    this.cache.delete(key);
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
  }

  private sizeWith(key: string, value: string) {
    let size = Buffer.byteLength(value);
    for (const [other, text] of this.values) if (other !== key) size += Buffer.byteLength(text);
    return size;
  }
}
