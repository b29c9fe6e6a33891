import { act, screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform } from 'react-native';
import { DAY, MINUTE, runEnding } from '../../../../testing/histories';
import { PALETTES } from '../../src/constants/theme';
import {
  control,
  expectStreaks,
  expectText,
  flip,
  goTo,
  open,
  phone,
  relaunch,
  rows,
  runToZero,
  setAppState,
  skip,
  start,
  tap,
  wait,
} from '../support/phone';

test('60 minutes, locked for 20, leaves 40:00', async () => {
  await open();
  await start();
  await setAppState('background');
  skip(20 * MINUTE);
  await setAppState('active');
  expectText('40:00');
});

test('with timers frozen the sound stops at zero, and a late return does not chime', async () => {
  await open();
  await start();
  await setAppState('background');
  skip(60 * MINUTE);
  await act(async () => phone.speaker.pulse());
  expect(phone.speaker.audible).toEqual([]);
  skip(4 * MINUTE);
  await setAppState('active');
  await wait(2000);
  expectText('60 screen-free minutes');
  expect(phone.speaker.sounds.map(({ name }) => name)).toEqual(['rain']);
});

test('a call stops the sound and not the timer, and only a tap resumes it', async () => {
  await open();
  await start();
  act(() => phone.speaker.interrupt());
  skip(10 * MINUTE);
  await setAppState('active');
  expectText('50:00');
  expect(phone.speaker.audible).toEqual([]);
  await tap('Play Rain');
  expect(phone.speaker.audible).toEqual(['rain']);
});

test('the toggle names the sound, silences it and brings it back', async () => {
  await open();
  await start();
  expectText('Rain');
  await tap('Mute Rain');
  expectText('Rain · muted');
  expect(phone.speaker.audible).toEqual([]);
  await tap('Unmute Rain');
  expect(phone.speaker.audible).toEqual(['rain']);
});

test("the ring runs down with the time, on the chosen theme's gradient", async () => {
  await open({ settings: { themeId: 'sage-mist' } });
  await start();
  expect(screen.UNSAFE_getByType(LinearGradient).props.colors).toEqual(
    PALETTES['sage-mist'].gradient,
  );
  await relaunch(15 * MINUTE - 100);
  expect(screen.UNSAFE_getByProps({ strokeCap: 'round' }).props.progress).toBeCloseTo(0.75);
});

test('by default the sound plays on while locked, whatever the silent switch says', async () => {
  await open();
  await start();
  expect(phone.speaker.mode).toMatchObject({
    staysActiveInBackground: true,
    playsInSilentModeIOS: true,
  });
});

test('mute survives a kill and spares the chime', async () => {
  await open();
  await start();
  await tap('Mute Rain');
  await relaunch(60 * MINUTE - 2000);
  expect(phone.speaker.audible).toEqual([]);
  await wait(2500);
  expect(phone.speaker.audible).toEqual(['chime']);
});

test('the chime rings under Control Centre, and is let go once it has ended', async () => {
  await open();
  await start();
  await setAppState('inactive');
  act(() => phone.speaker.reachEnd());
  expect(control('button', 'Mute Rain')).toBeOnTheScreen();
  skip(60 * MINUTE - 2000);
  await wait(2500);
  expect(phone.speaker.audible).toEqual(['chime']);
  act(() => phone.speaker.reachEnd());
  expect(phone.speaker.sounds.filter(({ isLoaded }) => isLoaded)).toEqual([]);
});

test('ending while the sound still loads leaves nothing playing', async () => {
  await open();
  phone.speaker.loadMs = 3000;
  await start();
  await tap('End early');
  await tap('End session');
  await wait(4000);
  expect(phone.speaker.sounds).toMatchObject([{ name: 'rain', isLoaded: false, isPlaying: false }]);
});

test('the digits count each second, and the spoken time each minute', async () => {
  await open();
  await start(45);
  await wait(59_000);
  expect(screen.getByLabelText('45 minutes left')).toHaveTextContent('44:01');
  await wait(1000);
  expect(screen.getByLabelText('44 minutes left')).toHaveTextContent('44:00');
});

test('a session dated after today is listed, and counts when its day comes', async () => {
  await open({ sessions: runEnding('2027-01-07', 2) });
  expectStreaks(1, 1);
  await goTo('History');
  expect(rows()).toHaveLength(2);
  await relaunch(DAY);
  expectStreaks(2, 2);
});

test('End early says how much is left, and its filled button changes nothing', async () => {
  await open();
  await start();
  skip(17 * MINUTE + 50_000);
  await tap('End early');
  expectText(/^42 minutes are left/);
  expect(control('button', 'Keep going')).toHaveStyle({ backgroundColor: '#5548CC' });
  expect(screen.getByText('End session')).toHaveStyle({ color: '#B42318' });
  skip(41 * MINUTE);
  await wait(1000);
  expectText(/^1 minute is left/);
  await tap('Keep going');
  expectText('01:09');
});

test('End early confirmed after zero completes the session', async () => {
  await open();
  await start();
  await tap('End early');
  skip(61 * MINUTE);
  await tap('End session');
  expectText('60 screen-free minutes');
});

test('left open overnight, Home moves on', async () => {
  await open({ sessions: runEnding('2027-01-05', 2) });
  skip(DAY);
  await wait(MINUTE);
  expectText('Thursday, 7 January');
  expectStreaks(0, 2);
});

test('only an iPhone offers to follow the silent switch, in a mode that iOS accepts', async () => {
  const isIphone = Platform.OS === 'ios';
  await open();
  await goTo('Settings');
  expect(screen.getAllByRole('switch')).toHaveLength(isIphone ? 2 : 1);
  if (isIphone) await flip(/^Follow silent switch/);
  await goTo('Home');
  await runToZero();
  expect(phone.speaker.audible).toEqual(['chime']);
  expect(phone.speaker.mode).toMatchObject({
    staysActiveInBackground: !isIphone,
    playsInSilentModeIOS: !isIphone,
  });
});
