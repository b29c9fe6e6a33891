/** The five activities as check rows, and the shortcut that adds last time's. */

import {
  ACTIVITIES,
  inCatalogOrder,
  toggleActivity,
  type ActivityId,
  type LogChange,
} from '@morning/rules';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { EarlierMornings } from '../../hooks/useEarlierMornings';
import { activitiesText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { CheckRow } from '../common/CheckRow';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { TextLink } from '../common/TextLink';

interface ActivityPickerProps extends EarlierMornings {
  value: ActivityId[];
  onChange: (change: LogChange) => void;
}

export const ActivityPicker = memo(function ActivityPicker(
  props: ActivityPickerProps,
): ReactElement {
  const { value, lastTime, lastDone, onChange } = props;
  const hasShortcut = lastTime.length > 0;
  const shortcut = `Same as last time: ${activitiesText(lastTime)}`;
  const addLastTime: LogChange = (log) => ({
    activities: inCatalogOrder([...log.activities, ...lastTime]),
  });
  return (
    <View style={!hasShortcut && layout.stack}>
      <Heading>What did you do?</Heading>
      {hasShortcut && (
        <TextLink
          place="page"
          title={shortcut}
          icon="repeat"
          onPress={() => onChange(addLastTime)}
        />
      )}
      <View role="group" aria-label="Activities" style={layout.stack}>
        {ACTIVITIES.map(({ id, label, icon }) => (
          <CheckRow
            key={id}
            role="checkbox"
            label={label}
            accessibilityHint={lastDone[id] && `Last done ${lastDone[id]}`}
            tone={id}
            isChecked={value.includes(id)}
            onPress={() => onChange((log) => ({ activities: toggleActivity(log.activities, id) }))}
          >
            <Icon name={icon} size="lg" tone={id} />
            <View style={[layout.fill, layout.spread]}>
              <AppText variant="label">{label}</AppText>
              {lastDone[id] && (
                <AppText variant="tiny" tone="muted" style={layout.shrink}>
                  last done {lastDone[id]}
                </AppText>
              )}
            </View>
          </CheckRow>
        ))}
      </View>
    </View>
  );
});
