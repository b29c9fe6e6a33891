/** A session's mood and activities, in one card. */

import { entryOf, MOODS, offersAddActivities, type SessionLog } from '@morning/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { ADD_ACTIVITIES } from '../../text/wording';
import { ActivityChips } from '../common/ActivityChips';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Divided } from '../common/Divided';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { TextLink } from '../common/TextLink';

interface LogCardProps {
  log: SessionLog;
  onAdd: () => void;
}

function Part({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={[layout.stack, styles.part]}>
      <AppText variant="small" tone="muted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

function Activities({ log, onAdd }: LogCardProps): ReactElement {
  if (log.activities.length > 0) return <ActivityChips ids={log.activities} />;
  if (!offersAddActivities([log])) return <AppText tone="muted">No activities logged</AppText>;
  return (
    <TextLink place="page" title={ADD_ACTIVITIES} icon="plus" onPress={onAdd} style={styles.add} />
  );
}

export function LogCard(props: LogCardProps): ReactElement {
  const mood = props.log.mood && entryOf(MOODS, props.log.mood);
  return (
    <Divided style={useCardStyle()}>
      <Part title="How you felt">
        {mood ? (
          <View style={layout.snugRow}>
            <Icon name={mood.icon} />
            <AppText variant="heading">{mood.label}</AppText>
          </View>
        ) : (
          <AppText tone="muted">No mood logged</AppText>
        )}
      </Part>
      <Part title="What you did">
        <Activities {...props} />
      </Part>
    </Divided>
  );
}

const styles = StyleSheet.create({
  part: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  add: { marginVertical: -spacing.md },
});
