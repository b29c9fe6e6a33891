/** Keeps a running session, or else an owed check-in, on top of the stack while it lasts. */

import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { currentStage, useStageChange, type Stage } from '../hooks/useStage';

function isStage(name: string): boolean {
  return name === 'Session' || name === 'CheckIn';
}

export function withStage<Route extends { name: string }>(
  routes: readonly Route[],
  stage: Stage,
): { index: number; routes: (Route | { name: string })[] } {
  const staged = [
    ...routes.filter(({ name }) => !isStage(name)),
    ...(stage ? [{ name: stage }] : []),
  ];
  return { index: staged.length - 1, routes: staged };
}

export function StageKeeper(): null {
  const navigation = useNavigation();
  const show = useCallback(
    (stage: Stage) => {
      const state = navigation.getState() as NavigationState | undefined;
      if (!state || state.routes.find(({ name }) => isStage(name))?.name === stage) return;
      navigation.dispatch(CommonActions.reset({ ...state, ...withStage(state.routes, stage) }));
    },
    [navigation],
  );
  useStageChange(show);
  // The stage may have moved on between the first render and the subscription.
  useEffect(() => show(currentStage()), [show]);
  return null;
}
