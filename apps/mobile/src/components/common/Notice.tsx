/** A message that stays until its cause is gone, with the action that helps. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Problem } from '../../hooks/useStorageNotices';
import { AppText } from './AppText';
import { Button } from './Button';
import { useCardStyle } from './Card';
import { layout } from './layout';

interface NoticeProps {
  message: string;
  action?: Problem['action'];
}

export function Notice({ message, action }: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={[useCardStyle(true), layout.spread, styles.notice]}>
      <AppText role="alert" variant="smallLabel" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="text" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  action: { paddingHorizontal: 0 },
});
