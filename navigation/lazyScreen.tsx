import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createElement, useEffect, type ComponentType } from 'react';
import { Loading } from '@/components/Shared/Loading';

const loadScreens = () =>
  import('./screens').catch((cause: unknown) => {
    throw new Error('The app has not finished downloading. Connect to the internet and try again.', { cause });
  });

type Screens = Awaited<ReturnType<typeof loadScreens>>;

// Not React.lazy, which holds its fallback on screen for 300 ms and never tries a failed load again.
const screensQuery = { queryKey: ['screens'], queryFn: loadScreens, gcTime: Infinity, structuralSharing: false };

/** Starts the load as soon as the picker is there, so that it is over before a tap or a hold is. */
export function usePreloadScreens(): void {
  const client = useQueryClient();
  useEffect(() => void client.prefetchQuery(screensQuery), [client]);
}

/** A screen whose code runs when it is first shown. */
export function lazyScreen<Props extends object>(pick: (screens: Screens) => ComponentType<Props>) {
  return function LazyScreen(props: Props) {
    const { data } = useQuery({ ...screensQuery, throwOnError: true });
    return data ? createElement(pick(data), props) : <Loading />;
  };
}
