/** The default length and the weekly goal. */

import { WEEKLY_GOALS } from '@morning/rules';
import type { ReactElement } from 'react';
import { countText } from '../../text/wording';
import { useEditableSetting } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { LengthPills } from '../common/LengthPills';
import { Pills } from '../common/Pills';
import { GroupBlock, SettingsGroup } from './SettingsGroup';

const GOALS = WEEKLY_GOALS.map((id) => ({
  id,
  label: String(id),
  spoken: `${countText(id, 'day')} a week`,
}));

export function MorningGroup(): ReactElement {
  const [minutes, setMinutes] = useEditableSetting('defaultMinutes');
  const [goal, setGoal] = useEditableSetting('weeklyGoal');
  return (
    <SettingsGroup title="Mornings">
      <GroupBlock>
        <AppText>Default length</AppText>
        <LengthPills label="Default length" value={minutes} onChange={setMinutes} />
      </GroupBlock>
      <GroupBlock>
        <AppText>Weekly goal, in days</AppText>
        <Pills label="Weekly goal" options={GOALS} value={goal} onChange={setGoal} holds="digits" />
      </GroupBlock>
    </SettingsGroup>
  );
}
