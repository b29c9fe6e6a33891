/** A button that shows only an icon. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  tone?: Tone;
}

export function IconButton({ icon, tone, ...rest }: IconButtonProps): ReactElement {
  return (
    <Tappable {...rest} role="button" style={styles.button}>
      <Icon name={icon} size="lg" tone={rest.disabled ? 'muted' : tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
