/** The six themes as round swatches. A locked one opens the Paywall. */

import { THEMES } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES, radius, spacing } from '../../constants/theme';
import { useSetting } from '../../hooks/useRecords';
import { useGatedChoices } from '../../hooks/useSettings';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

interface SwatchProps {
  isChosen: boolean;
  isLocked: boolean;
}

/** Drawn in the theme that it stands for. */
function Swatch({ isChosen, isLocked }: SwatchProps): ReactElement {
  const { scheme, gradient, accent, border } = useTheme();
  const backgroundColor = gradient[scheme === 'dark' ? 2 : 0];
  return (
    <View style={[styles.swatch, { backgroundColor, borderColor: isChosen ? accent : border }]}>
      {(isChosen || isLocked) && <Icon name={isLocked ? 'lock' : 'check'} />}
    </View>
  );
}

export function ThemePicker(): ReactElement {
  const themeId = useSetting('themeId');

  const { isChoiceLocked, choose } = useGatedChoices();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {THEMES.map((theme) => {
        const isChosen = theme.id === themeId;
        const isLocked = isChoiceLocked(theme);

        return (
          <Tappable
            key={theme.id}
            role="radio"
            label={isLocked ? `${theme.label}, locked` : theme.label}
            aria-checked={isChosen}
            onPress={() => choose(theme, { themeId: theme.id })}
            style={styles.option}
          >
            <ThemeContext value={PALETTES[theme.id]}>
              <Swatch isChosen={isChosen} isLocked={isLocked} />
            </ThemeContext>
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
