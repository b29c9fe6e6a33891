/** Every rule of the app as pure functions: no React, no storage, and the time passed in. */

export * from './activityStory';
export * from './catalog';
export * from './catchUp';
export * from './days';
export * from './daySummaries';
export { isCheckedUpTo } from './freezeCheck';
export * from './freezes';
export * from './history';
export * from './insights';
export * from './journal';
export * from './milestones';
export * from './monthFigures';
export * from './plans';
export * from './premium';
export type * from './records.types';
export * from './sessionLog';
export * from './settings';
export * from './start';
export * from './streak';
export * from './streakNews';
export * from './timer';
export * from './week';
