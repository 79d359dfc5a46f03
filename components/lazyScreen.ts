import { deferred } from './Shared/deferred';

/** The load starts as soon as the picker is there, so that it is over before a tap or a hold is. */
export const { component: lazyScreen, usePreload: usePreloadScreens } = deferred('screens', () => import('./screens'));
