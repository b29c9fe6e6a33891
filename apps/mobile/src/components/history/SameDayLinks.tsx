/** Links from a session's page to the others of its day. */

import { isCompleted } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Leafing } from '../../hooks/useSessionDetail';
import { timingText } from '../../text/wording';
import { EARLY_END_ICON } from '../common/Icon';
import { TextLink } from '../common/TextLink';

export function SameDayLinks({ sameDay, turnTo }: Leafing): ReactElement {
  return (
    <View style={styles.links}>
      {sameDay.map((other) => (
        <TextLink
          key={other.id}
          place="page"
          title={`Also that day: ${timingText(other, 'min')}`}
          icon={isCompleted(other) ? undefined : EARLY_END_ICON}
          iconAfter="chevron-right"
          onPress={() => turnTo(other)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: -spacing.md },
});
