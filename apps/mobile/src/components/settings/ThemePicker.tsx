/** The six themes as round swatches. A locked one opens the Paywall. */

import { THEMES } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES, radius, spacing } from '../../constants/theme';
import { useSetting } from '../../hooks/useRecords';
import { useGatedChoices } from '../../hooks/useSettings';
import { ThemeContext, usePaint } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

export function ThemePicker(): ReactElement {
  const themeId = useSetting('themeId');
  const { edge } = usePaint();
  const { isChoiceLocked, choose } = useGatedChoices();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {THEMES.map((theme) => {
        const isChosen = theme.id === themeId;
        const isLocked = isChoiceLocked(theme);
        const palette = PALETTES[theme.id];
        const backgroundColor = palette.gradient[theme.isDark ? 2 : 0];
        return (
          <Tappable
            key={theme.id}
            role="radio"
            label={isLocked ? `${theme.label}, locked` : theme.label}
            aria-checked={isChosen}
            onPress={() => choose(theme, { themeId: theme.id })}
            style={styles.option}
          >
            <View
              style={[styles.swatch, isChosen ? edge.accent : edge.border, { backgroundColor }]}
            >
              <ThemeContext value={palette}>
                {(isChosen || isLocked) && <Icon name={isLocked ? 'lock-closed' : 'checkmark'} />}
              </ThemeContext>
            </View>
            <AppText variant={isChosen ? 'tinyStrong' : 'tiny'} centered>
              {theme.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingVertical: spacing.lg },
  option: { flexGrow: 1, minWidth: '33%', alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: 50,
    height: 50,
    borderRadius: radius.pill,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
