/** Settings: one card for each group. */

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Page, PageTitle } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { SoundPicker } from '../../components/common/SoundPicker';
import { DataGroup } from '../../components/settings/DataGroup';
import { MorningGroup } from '../../components/settings/MorningGroup';
import { PremiumGroup } from '../../components/settings/PremiumGroup';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SwitchRow } from '../../components/settings/SwitchRow';
import { ThemePicker } from '../../components/settings/ThemePicker';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <Page>
        <PageTitle title="Settings" />
        <MorningGroup />
        <SettingsGroup title="Theme">
          <ThemePicker />
        </SettingsGroup>

        <SettingsGroup title="Sound">
          <SoundPicker />
          <SwitchRow title="Chime at the end" setting="chimeOn" />
          {Platform.OS === 'ios' && (
            <SwitchRow
              title="Follow silent switch (sound stops when locked)"
              setting="followSilentSwitch"
            />
          )}
        </SettingsGroup>
        <PremiumGroup />
        <DataGroup />
      </Page>
    </Screen>
  );
}
