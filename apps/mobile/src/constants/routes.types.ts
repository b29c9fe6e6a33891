/** The screens, and what each is opened with. */

import type { ActivityId, Month, Settings } from '@morning/rules';
import type { NavigatorScreenParams } from '@react-navigation/native';

/** A theme or sound to apply once it is unlocked. */
export type WantedChoice = Partial<Pick<Settings, 'themeId' | 'soundId'>>;

export type TabRoutes = {
  Home: undefined;
  History: { activity: ActivityId; month: Month } | undefined;
  Stats: undefined;
  Milestones: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Session: undefined;
  CheckIn: undefined;
  SessionDetail: { id: string };
  SessionEdit: { id: string };
  Paywall: { wanted: WantedChoice } | undefined;
};

declare global {
  // React Navigation reads an app's routes from this global.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
