/** Keeps a running session, or else an owed check-in, on top of the stack while it lasts. */

import { CommonActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackRoutes } from '../constants/routes.types';
import { watchStage, type Stage } from '../hooks/useStage';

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

/** For a screen of the stack. Outside one the state has no keys yet, and the tabs would remount. */
export function useStageOnTop(): void {
  const navigation = useNavigation<NavigationProp<StackRoutes>>();
  useEffect(
    () =>
      watchStage((stage) => {
        const state = navigation.getState();
        if (state.routes.find(({ name }) => isStage(name))?.name === stage) return;
        navigation.dispatch(CommonActions.reset({ ...state, ...withStage(state.routes, stage) }));
      }),
    [navigation],
  );
}
