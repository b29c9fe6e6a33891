/** The state of premium, the freezes left, and the store's actions. */

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePremium } from '../../hooks/usePremium';
import { useIsPremium } from '../../hooks/useRecords';
import { useFreezesLeft } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { GroupBlock, SettingsGroup } from './SettingsGroup';

export function PremiumGroup(): ReactElement {
  const navigation = useNavigation();
  const { status, isRestoring, isBusy, restore, manage } = usePremium();
  const hasFreezes = useIsPremium();
  const freezesLeft = useFreezesLeft();
  return (
    <SettingsGroup title="Premium">
      <ListRow title="Plan" value={status} onPress={() => navigation.navigate('Paywall')} />
      {hasFreezes && (
        <GroupBlock>
          <AppText>{`Freezes left this month: ${freezesLeft}`}</AppText>
        </GroupBlock>
      )}
      <ListRow
        title="Restore purchases"
        value={isRestoring ? 'Restoring…' : ''}
        disabled={isBusy}
        onPress={restore}
      />
      <ListRow title="Manage subscription" onPress={manage} />
    </SettingsGroup>
  );
}
