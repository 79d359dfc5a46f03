import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createElement, useEffect, type ComponentType } from 'react';
import { Loading } from './Loading';

/**
 * Components that a browser loads as a file of their own. Not React.lazy, which holds its fallback on screen for
 * 300 ms and never tries a failed load again.
 */
export function deferred<File>(name: string, load: () => Promise<File>) {
  const queryFn = () =>
    load().catch((cause: unknown) => {
      throw new Error('The app has not finished downloading. Connect to the internet and try again.', { cause });
    });
  const query = { queryKey: ['code', name], queryFn, gcTime: Infinity, structuralSharing: false };
  return {
    usePreload(isWanted = true): void {
      const client = useQueryClient();
      useEffect(() => void (isWanted && client.prefetchQuery(query)), [client, isWanted]);
    },
    component: <Props extends object>(pick: (file: File) => ComponentType<Props>) =>
      function Deferred(props: Props) {
        const { data } = useQuery({ ...query, throwOnError: true });
        return data ? createElement(pick(data), props) : <Loading />;
      },
  };
}
