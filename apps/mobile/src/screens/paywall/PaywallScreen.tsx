/** Paywall: what premium adds, its plans, Buy and Restore. */

import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { ActionBar } from '../../components/common/ActionBar';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Page, PageTitle } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { Benefits } from '../../components/paywall/Benefits';
import { PlanPicker } from '../../components/paywall/PlanPicker';
import type { StackRoutes } from '../../constants/routes.types';
import { useLeave } from '../../hooks/useLeave';
import { usePaywall } from '../../hooks/usePaywall';
import { usePremium } from '../../hooks/usePremium';

export function PaywallScreen({ route }: StackScreenProps<StackRoutes, 'Paywall'>): ReactElement {
  const { cannotVerify, terms, action, ...choice } = usePaywall(route.params?.wanted);
  const { status, isRestoring, restore } = usePremium();
  const leave = useLeave();
  const footer = (
    <ActionBar
      main={action}
      other={{ title: 'Restore', onPress: restore, busy: isRestoring, disabled: choice.isBuying }}
    >
      {terms.map((line) => (
        <AppText key={line} variant="smallLabel" centered maxFontSizeMultiplier={1.3}>
          {line}
        </AppText>
      ))}
    </ActionBar>
  );
  return (
    <Screen footer={footer}>
      <Page>
        <PageTitle
          title="Premium"
          subtitle={`Your plan: ${status}`}
          action={<IconButton icon="close" label="Close" onPress={leave} />}
        />
        {cannotVerify && <Notice message="Can't verify purchase." />}
        <Benefits />
        {choice.heldPlan !== 'lifetime' && <PlanPicker {...choice} />}
        <AppText variant="small" tone="muted" centered>
          This release charges no money and does not renew. Buying only unlocks premium on this
          device.
        </AppText>
      </Page>
    </Screen>
  );
}
