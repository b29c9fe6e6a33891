/** The two ways into a session: its page, and its form. */

import type { ActivityId, Session } from '@morning/rules';
import { useNavigation } from '@react-navigation/native';

interface SessionWays {
  /** Earlier and Later on that page keep to the activity. */
  openPage: (session: Session, activity: ActivityId | null) => void;
  openForm: (session: Session) => void;
}

export function useOpenSession(): SessionWays {
  const navigation = useNavigation();
  return {
    openPage: ({ id }, activity) => navigation.navigate('SessionDetail', { id, activity }),
    openForm: ({ id }) => navigation.navigate('SessionEdit', { id }),
  };
}
