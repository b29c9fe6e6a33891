/** The three plans, with the prices and trials that the purchase service gives. */

import { PLANS, TRIAL_DAYS, type PlanId } from '@morning/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinParts } from '../../text/wording';
import type { Offering } from '../../hooks/usePaywall';
import { AppText } from '../common/AppText';
import { CheckRow } from '../common/CheckRow';
import { layout } from '../common/layout';

const PERIODS: Record<PlanId, string> = { monthly: 'a month', annual: 'a year', lifetime: 'once' };

function termsOf(offering: Offering | undefined): string {
  if (!offering) return 'Price unavailable';
  const price = `${offering.price} ${PERIODS[offering.id]}`;
  return offering.trialAvailable ? `${TRIAL_DAYS}-day free trial, then ${price}` : price;
}

interface PlanPickerProps {
  offerings: readonly Offering[];
  value: PlanId;
  onChange: (plan: PlanId) => void;
}

export function PlanPicker({ offerings, value, onChange }: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan" style={layout.stack}>
      {PLANS.map(({ id, label }) => {
        const terms = termsOf(offerings.find((offering) => offering.id === id));
        return (
          <CheckRow
            key={id}
            role="radio"
            label={joinParts([label, terms], ', ')}
            isChecked={id === value}
            onPress={() => onChange(id)}
          >
            <View style={layout.fill}>
              <AppText variant="strong">{label}</AppText>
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
