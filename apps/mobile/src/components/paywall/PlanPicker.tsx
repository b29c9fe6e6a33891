/** The three plans, with the prices and trials that the purchase service gives. */

import { PLANS, TRIAL_DAYS, type PlanId } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { PlanChoice } from '../../hooks/usePaywall';
import { joinParts } from '../../text/wording';
import { AppText } from '../common/AppText';
import { CheckRow } from '../common/CheckRow';
import { layout } from '../common/layout';

const PERIODS: Record<PlanId, string> = {
  monthly: 'for one month',
  annual: 'for one year',
  lifetime: 'once',
};
const HELD = 'Your plan';

function termsOf(offering: PlanChoice['offerings'][number] | undefined): string {
  if (!offering) return 'Price unavailable';
  const price = `${offering.price} ${PERIODS[offering.id]}`;
  return offering.trialAvailable ? `${TRIAL_DAYS}-day free trial, then ${price}` : price;
}

export function PlanPicker({
  offerings,
  plan,
  choosePlan,
  heldPlan,
  isBuying,
}: PlanChoice): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan" style={layout.stack}>
      {PLANS.map(({ id, label }) => {
        const terms = termsOf(offerings.find((offering) => offering.id === id));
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
