/** Paywall: what premium adds, its plans, Buy and Restore. */

import type { PlanId } from '@morning/rules';
import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { ActionBar } from '../../components/common/ActionBar';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Page, PageTitle } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { Benefits } from '../../components/paywall/Benefits';
import { PlanPicker } from '../../components/paywall/PlanPicker';
import type { StackRoutes } from '../../constants/routes.types';
import { usePaywall } from '../../hooks/usePaywall';
import { usePremium } from '../../hooks/usePremium';

export function PaywallScreen({
  route,
  navigation,
}: StackScreenProps<StackRoutes, 'Paywall'>): ReactElement {
  const { offerings, isBuying, buy, finish } = usePaywall(route.params?.wanted);
  const { status, isLifetime, cannotVerify, isRestoring, restore } = usePremium();
  const [plan, setPlan] = useState<PlanId>('annual');

  async function restoreAndFinish(): Promise<void> {
    if (await restore()) finish();
  }

  return (
    <Screen>
      <Page>
        <PageTitle
          title="Premium"
          subtitle={status ? `Your plan: ${status}` : 'A little more for your mornings'}
          action={<IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />}
        />
        {cannotVerify && <Notice message="Can't verify purchase." />}
        <Benefits />
        {!isLifetime && <PlanPicker offerings={offerings} value={plan} onChange={setPlan} />}
        <AppText variant="small" tone="muted" centered>
          This release charges no money. Buying only unlocks premium on this device.
        </AppText>
      </Page>
      <ActionBar
        main={
          isLifetime
            ? { title: 'Done', onPress: finish }
            : { title: 'Buy', onPress: () => buy(plan), busy: isBuying }
        }
        other={{ title: 'Restore', onPress: restoreAndFinish, busy: isRestoring }}
      />
    </Screen>
  );
}
