import { act, screen } from '@testing-library/react-native';
import { sessionOn, TODAY } from '../../../../testing/histories';
import {
  choose,
  completeMorning,
  control,
  expectStreaks,
  expectText,
  flip,
  goTo,
  iconsIn,
  open,
  phone,
  press,
  relaunch,
  rows,
  runToZero,
  stored,
  tap,
  tick,
  wait,
} from '../support/phone';

test('a chip changes only the next session, and the default length is kept', async () => {
  await open();
  await completeMorning(90);
  expect(control('radio', '60 min')).toBeChecked();
  await goTo('Settings');
  await choose('45 min');
  await relaunch();
  expect(control('radio', '45 min')).toBeChecked();
});

test('with No sound and the chime off, a morning is silent', async () => {
  await open();
  await tap('Sound: Rain');
  await choose('No sound');
  await goTo('Settings');
  await flip('Chime at the end');
  await relaunch();
  await runToZero();
  expectText('60 screen-free minutes');
  expect(phone.speaker.sounds).toEqual([]);
});

test('a repeated tap on Start starts one session', async () => {
  await open();
  const { onClick } = control('button', 'Start').props;
  // Both land before the screen has changed.
  act(() => {
    onClick();
    onClick();
  });
  await wait(50);
  expect(stored('sessions:2027-01')).toHaveLength(1);
  expect(phone.device.felt).toEqual(['light']);
});

test('a locked sound on Home opens the Paywall, and is applied once bought', async () => {
  await open();
  await tap('Sound: Rain');
  await choose('Ocean, locked');
  expectText(/charges no money/);
  await tap('Restore');
  expectText('There is no purchase to restore.');
  await tap('Buy');
  expect(control('button', 'Sound: Ocean')).toHaveTextContent(/Ocean/);
});

test('the free Stats sample is hidden from screen readers', async () => {
  await open();
  await goTo('Stats');
  expect(screen.queryByLabelText(/^Completed: /)).toBeNull();
  expect(screen.getByLabelText('Completed: 21', { includeHiddenElements: true })).toBeTruthy();
});

test('an abandoned session can be edited, with no mood, and still does not count', async () => {
  await open({ sessions: [sessionOn(TODAY, { status: 'abandoned', mood: 'calm' })] });
  await goTo('History');
  await press(rows()[0]);
  await tap('Edit');
  await tap('Clear mood');
  await tick('Breathed');
  await tap('Save');
  await tap('Back');
  expect(rows()[0]).toHaveAccessibleName(
    'Wednesday, 6 January 2027, Ended early · 12 of 60 minutes, Breathed',
  );
  await goTo('Home');
  expectStreaks(0, 0);
  expectText('Your first morning starts here.');
});

test('the weekly goal can be 1 to 7, and Home counts against the one chosen', async () => {
  await open({ sessions: [sessionOn(TODAY)] });
  await goTo('Settings');
  expect(screen.getAllByRole('radio', { name: /days? a week$/ })).toHaveLength(7);
  await choose('7 days a week');
  await relaunch();
  expectText('1 of 7');
});

test.each([false, true])(
  'with premium %s, Settings shows its locks or its freezes',
  async (premium) => {
    await open({ premium });
    await goTo('Settings');
    const withLock = screen
      .getAllByRole('radio')
      .filter((radio) => iconsIn(radio).some((icon) => icon.startsWith('lock')))
      .map(({ props }) => props.accessibilityLabel.replace(', locked', ''));
    const locked = ['Midnight', 'Rose Quartz', 'Deep Ocean', 'Forest', 'Ocean', 'Fireplace'];
    expect(withLock).toEqual(premium ? [] : locked);
    expect(screen.queryAllByText(/^Freezes left/)).toHaveLength(premium ? 1 : 0);
  },
);
