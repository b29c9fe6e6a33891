/** Runs the real stores and storage against a disk, a clock and a zone that a test controls. */

import { afterEach, beforeEach, jest } from '@jest/globals';
import { setImmediate } from 'node:timers/promises';
import { Speaker } from '../../support/audioDouble';
import { Device } from '../../support/deviceDouble';
import { Disk } from '../../support/storageDouble';
import { setZone } from '../../support/zoneDouble';

const STORES = [
  'checkInActions',
  'editActions',
  'lifecycle',
  'purchaseStore',
  'recordStore',
  'sessionActions',
];

// The real libraries hold no state, and loading them once keeps a relaunch fast.
for (const name of [
  '@morning/rules',
  'zod/v3',
  'zustand',
  'date-fns/format',
  'date-fns/parseISO',
]) {
  const library = jest.requireActual(name);
  jest.doMock(name, () => library);
}
for (const name of ['chime', 'fireplace', 'forest', 'ocean', 'rain']) {
  jest.doMock(`../../../assets/sounds/${name}.wav`, () => 1);
}

jest.doMock('expo-av', () => new Speaker().module());
jest.doMock('expo-haptics', () => new Device().haptics());

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => void jest.useRealTimers());

/** Lets every write finish that is going to. */
export const settle = () => setImmediate();

export class Phone {
  disk;
  /** The actions that the screens call, and the records that they show. */
  app;
  private ids = 0;
  private onAppState: (state: string) => void = () => undefined;

  constructor(platform: string, time: string) {
    jest.setSystemTime(Date.parse(time));
    this.disk = new Disk(platform);
    setZone('UTC');
  }

  get state() {
    return this.app.useRecordStore.getState();
  }

  get sessions() {
    return this.state.sessions;
  }

  get today() {
    return new Intl.DateTimeFormat('sv-SE').format(Date.now());
  }

  /** Moves the wall clock, either way, without running timers. */
  pass(ms: number) {
    jest.setSystemTime(Date.now() + ms);
  }

  /** Kills the app if it is running, and starts a new process. */
  async launch() {
    // Clearing the old process's timers also resets the clock.
    const time = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(time);
    const storage = this.disk.connect();
    jest.doMock('@react-native-async-storage/async-storage', () => storage);
    jest.doMock('expo-crypto', () => ({ randomUUID: () => `id-${(this.ids += 1)}` }));
    jest.doMock('react-native', () => ({
      AppState: {
        currentState: 'active',
        addEventListener: (_event: string, listener: (state: string) => void) => {
          this.onAppState = listener;
          return { remove: () => undefined };
        },
      },
      Platform: { OS: this.disk.platform, select: () => undefined },
    }));
    jest.isolateModules(() => {
      const stores = STORES.map((name) => jest.requireActual(`../../../src/store/${name}`));
      this.app = Object.assign({}, ...stores);
    });
    this.app.startApp();
    await settle();
  }

  async foreground() {
    this.onAppState('active');
    await settle();
  }
}
