/** The five activities as check rows, and the shortcut that repeats last time's. */

import { ACTIVITIES, toggleActivity, type ActivityId, type LogEdit } from '@morning/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { activitiesText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { CheckRow } from '../common/CheckRow';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Tappable } from '../common/Tappable';

interface ActivityPickerProps {
  value: ActivityId[];
  lastTime: ActivityId[];
  onEdit: (edit: LogEdit) => void;
}

export const ActivityPicker = memo(function ActivityPicker({
  value,
  lastTime,
  onEdit,
}: ActivityPickerProps): ReactElement {
  const shortcut = `Same as last time: ${activitiesText(lastTime)}`;
  return (
    <View style={lastTime.length === 0 && layout.stack}>
      <Heading>What did you do?</Heading>
      {lastTime.length > 0 && (
        <Tappable
          role="button"
          label={shortcut}
          onPress={() => onEdit(() => ({ activities: lastTime }))}
          style={[layout.row, styles.shortcut]}
        >
          <Icon name="repeat" size="sm" />
          <AppText variant="smallLabel" tone="accent" style={layout.fill}>
            {shortcut}
          </AppText>
        </Tappable>
      )}
      <View role="group" aria-label="Activities" style={layout.stack}>
        {ACTIVITIES.map(({ id, label, icon }) => (
          <CheckRow
            key={id}
            role="checkbox"
            label={label}
            isChecked={value.includes(id)}
            onPress={() => onEdit((log) => ({ activities: toggleActivity(log.activities, id) }))}
          >
            <AppText variant="label" style={layout.fill}>
              {label}
            </AppText>
            <Icon name={icon} size="lg" />
          </CheckRow>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  shortcut: { gap: spacing.sm },
});
