import { fireEvent, screen } from '@testing-library/react-native';
import { runEnding, TODAY } from '../../../../testing/histories';
import { contact, touch } from '../support/finger';
import {
  after,
  completeMorning,
  control,
  deleteAllData,
  editRow,
  expectNoText,
  expectText,
  goTo,
  open,
  phone,
  tap,
  tick,
  wait,
} from '../support/phone';
import { goBack } from '../support/systemInput';

async function saveAnEdit() {
  await editRow();
  await tick('Read');
  await tap('Save');
}

test('a saved morning and its milestone can both be read, for six seconds', async () => {
  await open();
  await completeMorning();
  await wait(5900);
  for (const text of ['Morning saved', 'Milestone reached: 1 hour']) expectText(text);
  await wait(100);
  expectNoText('Morning saved');
});

test.each([0, 2000])(
  '"Changes saved" does not lie over the next edit, when a write takes %i ms',
  async (writeMs) => {
    await open({ sessions: runEnding(TODAY, 2) });
    phone.disk.holdUp = (_, key) => after(key.includes('sessions') ? writeMs : 0);
    await saveAnEdit();
    await tap('Edit');
    await tick('Walked');
    await wait(writeMs);
    expectNoText('Changes saved');
  },
);

test('a toast takes its own touch, and goes', async () => {
  await open();
  await completeMorning();
  await touch(screen.getByText('Morning saved'));
  expectNoText('Morning saved');
});

test('a toast goes at a tap on a switch, but outlasts the second half of a double tap', async () => {
  await open();
  await goTo('Settings');
  await touch(control('button', 'Restore purchases'));
  await touch(screen.getByText('There is no purchase to restore.'));
  expectText('There is no purchase to restore.');
  for (const event of ['touchStart', 'touchEnd']) {
    fireEvent(control('switch', 'Chime at the end'), event, contact(300, 500));
  }
  expectNoText('There is no purchase to restore.');
});

test('a milestone that was never stored is not told after Delete all data', async () => {
  await open();
  phone.disk.beforeWrite = () => 'fail';
  await completeMorning();
  await deleteAllData();
  phone.disk.beforeWrite = () => 'ok';
  await tap('Try again');
  expectText('All data deleted');
  expectNoText(/Milestone reached/);
});

test('a toast leaves with its screen, even without a tap', async () => {
  await open({ purchaseMode: 'fail' });
  await goTo('Stats');
  await tap('Unlock');
  await tap('Buy');
  await goBack();
  expectNoText(/Couldn't complete/);
});

test('a milestone reached while writes fail is told once stored, whatever follows it', async () => {
  await open();
  phone.disk.beforeWrite = () => 'fail';
  await completeMorning();
  await saveAnEdit();
  expectNoText(/Milestone reached/);
  phone.disk.beforeWrite = () => 'ok';
  await tap('Try again');
  expectText('Changes saved');
  expectText('Milestone reached: 1 hour');
});
