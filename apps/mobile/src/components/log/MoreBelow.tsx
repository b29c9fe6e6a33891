/** Fades out the foot of the form, to show that it goes on. */

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';

export function MoreBelow(): ReactElement {
  const { page } = useTheme();
  return (
    <LinearGradient testID="more-below" colors={[`${page}00`, page]} style={styles.fade}>
      <Icon name="chevron-double-down" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fade: {
    height: spacing.xxl,
    marginTop: -spacing.xxl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
