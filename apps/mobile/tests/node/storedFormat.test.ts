/** The fixture is what the stores wrote in format 1. Never rewrite it: it stands for users' phones. */

import { expect, test } from '@jest/globals';
import entries from '../fixtures/format-1.json';
import { Phone } from './support/phone';

const stored = (key: keyof typeof entries): unknown => JSON.parse(entries[key]);

test('records stored in format 1 open whole', async () => {
  const phone = new Phone('android', '2027-01-02T07:00:00.000Z', entries);
  await phone.launch();

  expect(phone.state).toMatchObject({ phase: 'ready', faults: [], hasUnsavedChanges: false });
  expect(phone.state.records).toEqual({
    months: {
      '2026-12': stored('morning:sessions:2026-12'),
      '2027-01': stored('morning:sessions:2027-01'),
    },
    checkIns: stored('morning:checkIn'),
    freezes: stored('morning:freezes'),
    awards: stored('morning:awards'),
    settings: stored('morning:settings'),
    entitlement: expect.objectContaining({ premium: true, plan: 'annual', inTrial: true }),
  });
  expect(phone.sessions).toMatchObject([
    { status: 'running' },
    { status: 'completed', plannedMinutes: 45 },
    { status: 'abandoned' },
    { mood: 'focused', activities: ['meditated', 'walked', 'breathed'] },
    { mood: 'calm', note: '朝の光 🌅\n"Tea"' },
  ]);
});
