import { act } from '@testing-library/react-native';
import { MINUTE } from '../../../../testing/histories';
import {
  control,
  open,
  phone,
  relaunch,
  setAppState,
  skip,
  start,
  tap,
  wait,
} from '../support/phone';

/** Time passes with JavaScript timers frozen, so only the sound's own pulses come. */
async function pulseAfter(ms: number) {
  skip(ms);
  await act(async () => phone.speaker.pulse());
}

beforeEach(() => open());

test('the loop fades in over three seconds, and out over the last three', async () => {
  await start();
  expect(phone.speaker.volume).toBeLessThan(0.1);
  await wait(1450);
  expect(phone.speaker.volume).toBeCloseTo(0.5, 1);
  await wait(1500);
  expect(phone.speaker.volume).toBe(1);
  await pulseAfter(60 * MINUTE - 6500);
  expect(phone.speaker.volume).toBe(1);
  await wait(2000);
  expect(phone.speaker.volume).toBeCloseTo(0.5, 1);
  await wait(2500);
  expect(phone.speaker.audible).toEqual(['chime']);
});

test('End session fades the loop out within half a second', async () => {
  await start();
  await wait(4000);
  await tap('End early');
  await tap('End session');
  await wait(100);
  expect(phone.speaker.volume).toBeCloseTo(0.67, 1);
  await wait(350);
  expect(phone.speaker.sounds).toMatchObject([{ isLoaded: false }]);
});

test('with timers frozen, the loop still reaches full volume, and stops at zero', async () => {
  await start();
  await setAppState('background');
  await pulseAfter(3000);
  expect(phone.speaker.volume).toBe(1);
  await pulseAfter(60 * MINUTE - 3050);
  expect(phone.speaker.sounds).toMatchObject([{ isLoaded: false }]);
});

test('locking just after End session leaves nothing playing', async () => {
  await start();
  await wait(4000);
  await tap('End early');
  await tap('End session');
  await setAppState('background');
  await pulseAfter(300);
  expect(phone.speaker.audible).toEqual([]);
});

test('a clock set back does not silence the loop', async () => {
  await start();
  await pulseAfter(-10 * MINUTE);
  expect(phone.speaker.volume).toBe(1);
});

test("a pause in the loop's first half second shows on the toggle", async () => {
  await start();
  act(() => phone.speaker.interrupt());
  expect(control('button', 'Play Rain')).toBeOnTheScreen();
});

test('a file that hangs is not shown as playing, and a tap leaves one loop', async () => {
  phone.speaker.loadMs = 20_000;
  await start();
  await wait(1000);
  phone.speaker.loadMs = 0;
  await tap('Play Rain');
  await wait(20_000);
  expect(phone.speaker.audible).toEqual(['rain']);
  expect(control('button', 'Mute Rain')).toBeOnTheScreen();
});

test('after an unplug neither a return nor the last fade plays on the speaker', async () => {
  await start();
  await wait(4000);
  await setAppState('background');
  act(() => phone.speaker.interrupt());
  skip(60 * MINUTE - 8000);
  await setAppState('active');
  expect(phone.speaker.audible).toEqual([]);
  await wait(2500);
  expect(phone.speaker.audible).toEqual([]);
});

test('the fade-in starts when the file has loaded', async () => {
  phone.speaker.loadMs = 5000;
  await start();
  await wait(5000 + 1450);
  expect(phone.speaker.volume).toBeCloseTo(0.5, 1);
});

describe('a loop that reports itself not loaded', () => {
  const reportUnloaded = (error?: string) =>
    act(() => phone.speaker.sounds[0].report({ isLoaded: false, error }));
  const expectReleased = () => expect(phone.speaker.sounds[0].isLoaded).toBe(false);

  beforeEach(async () => {
    await start();
    await wait(4000);
  });

  test('at each wrap plays on, and stops at zero', async () => {
    for (let wraps = 0; wraps < 119; wraps += 1) {
      reportUnloaded();
      await pulseAfter(30_000);
    }
    await wait(1000);
    expect(phone.speaker.audible).toEqual(['rain']);
    expect(control('button', 'Mute Rain')).toBeOnTheScreen();
    skip(30_000);
    reportUnloaded();
    expectReleased();
    await wait();
  });

  test.each(['before', 'during'])('%s the last fade is let go by End session', async (when) => {
    await tap('End early');
    if (when === 'before') reportUnloaded();
    await tap('End session');
    if (when === 'during') reportUnloaded();
    expectReleased();
  });

  test('and is then paused does not come back on the speaker', async () => {
    reportUnloaded();
    act(() => phone.speaker.interrupt());
    await setAppState('active');
    expect(phone.speaker.audible).toEqual([]);
  });

  test('and stays so shows as halted, and a tap leaves one loop', async () => {
    reportUnloaded();
    await wait(3000);
    await tap('Play Rain');
    expect(phone.speaker.audible).toEqual(['rain']);
  });

  test('with an error is let go at once', () => {
    reportUnloaded('The player failed');
    expectReleased();
    expect(control('button', 'Play Rain')).toBeOnTheScreen();
  });
});

test('the sound comes back after a relaunch in mid-session', async () => {
  await start();
  await relaunch(20 * MINUTE);
  await wait(3000);
  expect(phone.speaker.sounds).toMatchObject([
    { name: 'rain', isPlaying: true, isLooping: true, volume: 1 },
  ]);
});
