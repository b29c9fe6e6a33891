/** The screens, and what each is opened with. */

import type { ActivityId, Month, Settings } from '@morning/rules';
import type { NavigatorScreenParams } from '@react-navigation/native';

/** A theme or sound to apply once it is unlocked. */
export type WantedChoice = Partial<Pick<Settings, 'themeId' | 'soundId'>>;

export interface HistoryPlace {
  activity: ActivityId | null;
  /** The one that the user last chose or scrolled to. Without one, the newest. */
  month?: Month;
}

export type TabRoutes = {
  Home: undefined;
  History: HistoryPlace | undefined;
  Stats: undefined;
  Milestones: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Session: undefined;
  CheckIn: undefined;
  /** Earlier and Later keep to the activity. */
  SessionDetail: { id: string; activity?: ActivityId | null };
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
