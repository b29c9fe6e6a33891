/** The three plans, with the prices and trials that the purchase service gives. */

import { PLANS } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { PlanChoice } from '../../hooks/usePaywall';
import { priceText } from '../../text/plans';
import { joinParts } from '../../text/wording';
import { AppText } from '../common/AppText';
import { CheckRow } from '../common/CheckRow';
import { layout } from '../common/layout';

const HELD = 'Your plan';

export function PlanPicker({
  prices,
  plan,
  choosePlan,
  heldPlan,
  isBuying,
}: PlanChoice): ReactElement {
  const noPrice = prices.isLoading ? 'Loading the price…' : 'Price unavailable';
  return (
    <View role="radiogroup" aria-label="Plan" style={layout.stack}>
      {PLANS.map(({ id, label }) => {
        const offering = prices.offerings.find((each) => each.id === id);
        const terms = offering ? priceText(offering) : noPrice;
        return (
          <CheckRow
            key={id}
            role="radio"
            label={joinParts([label, id === heldPlan && HELD, terms], ', ')}
            isChecked={id === plan}
            disabled={isBuying}
            onPress={() => choosePlan(id)}
          >
            <View style={styles.words}>
              <View style={layout.spread}>
                <AppText variant="strong">{label}</AppText>
                {id === heldPlan && (
                  <AppText variant="smallStrong" tone="accent">
                    {HELD}
                  </AppText>
                )}
              </View>
              <AppText variant="small" tone="muted">
                {terms}
              </AppText>
            </View>
          </CheckRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: spacing.xs },
});
