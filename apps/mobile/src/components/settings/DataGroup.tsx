/** Where records live, and deleting them all. */

import { useState, type ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { DeleteAllDialog } from './DeleteAllDialog';
import { GroupBlock, SettingsGroup } from './SettingsGroup';

export function DataGroup(): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <SettingsGroup title="Your data">
        <GroupBlock>
          <AppText tone="muted">Your records live only on this device.</AppText>
        </GroupBlock>
        <ListRow
          icon="trash-can-outline"
          title="Delete all data"
          onPress={() => setIsAsking(true)}
        />
      </SettingsGroup>
      {isAsking && <DeleteAllDialog onClose={() => setIsAsking(false)} />}
    </>
  );
}
