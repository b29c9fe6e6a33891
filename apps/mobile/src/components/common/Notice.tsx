/** A message that stays until its cause is gone, with the action that helps. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Problem } from '../../hooks/useStorageNotices';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { layout } from './layout';

interface NoticeProps {
  message: string;
  action?: Problem['action'];
}

export function Notice({ message, action }: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={[layout.spread, styles.notice, { backgroundColor: useTheme().tint }]}>
      <AppText role="alert" variant="smallLabel" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="text" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg, borderRadius: radius.lg },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  action: { paddingHorizontal: 0 },
});
