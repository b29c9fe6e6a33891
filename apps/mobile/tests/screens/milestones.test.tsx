import { screen } from '@testing-library/react-native';
import { runEnding, sessionOn } from '../../../../testing/histories';
import { deleteRow, expectText, goTo, open } from '../support/phone';
import { setZone } from '../support/zoneDouble';

test('the total is the hours completed, and only the next milestone says how far it is', async () => {
  await open({
    sessions: [
      ...runEnding('2027-01-04', 4),
      sessionOn('2027-01-05', { plannedMinutes: 45 }),
      sessionOn('2027-01-06', { status: 'abandoned' }),
    ],
  });
  await goTo('Milestones');
  expectText('4¾ hours completed');
  for (const label of ['5 hours: Locked, ¼ hour to go', '10 hours: Locked']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("a tile has its session's date in any zone, and outlives the session", async () => {
  setZone('Pacific/Honolulu');
  await open({ sessions: [sessionOn('2027-01-04')] });
  await goTo('Milestones');
  expectText('Reached 4 Jan 2027');
  await deleteRow();
  await goTo('Milestones');
  expectText(/^Reached/);
});

test('all eight milestones have a tile', async () => {
  await open();
  await goTo('Milestones');
  expectText('0 hours completed');
  const titles = screen.getAllByText(/^\d+ hours?$/).map(({ props }) => parseInt(props.children));
  expect(titles).toEqual([1, 5, 10, 25, 50, 100, 250, 500]);
});
