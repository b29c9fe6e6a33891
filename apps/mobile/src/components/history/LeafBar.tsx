/** Earlier and Later, at the foot of a session's page, with the activity that they keep to. */

import { ACTIVITIES, entryOf, type ActivityId, type Day, type Session } from '@morning/rules';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import type { Leafing } from '../../hooks/useSessionDetail';
import { useTheme } from '../../hooks/useTheme';
import { dateWithYearIfOther, startTimeText } from '../../text/dates';
import { joinParts } from '../../text/wording';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { TextLink } from '../common/TextLink';

interface LeafBarProps extends Leafing {
  /** That of the open page. */
  day: Day;
  activity: ActivityId | null;
}

export function LeafBar({ earlier, later, turnTo, day, activity }: LeafBarProps): ReactElement {
  const { card, border } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom;
  const followed = activity && entryOf(ACTIVITIES, activity);

  function linkTo(direction: string, session?: Session): ComponentProps<typeof TextLink> {
    if (!session) return { title: direction, disabled: true };
    const nameIn = (style: 'short' | 'long'): string =>
      session.localDate === day
        ? startTimeText(session)
        : dateWithYearIfOther(session.localDate, style, day);
    return {
      title: nameIn('short'),
      label: joinParts([`${direction}: ${nameIn('long')}`, followed?.label ?? ''], ', '),
      onPress: () => turnTo(session),
    };
  }

  return (
    <View
      style={[
        layout.tightRow,
        styles.bar,
        { backgroundColor: card, borderColor: border, paddingBottom },
      ]}
    >
      <TextLink
        {...linkTo('Earlier', earlier)}
        icon="chevron-left"
        style={[styles.half, styles.start]}
      />
      {followed && <Icon name={followed.icon} tone={followed.id} />}
      <TextLink
        {...linkTo('Later', later)}
        iconAfter="chevron-right"
        style={[styles.half, styles.end]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  half: { flex: 1, minHeight: 56 },
  start: { paddingLeft: spacing.md },
  end: { paddingRight: spacing.md, justifyContent: 'flex-end' },
});
