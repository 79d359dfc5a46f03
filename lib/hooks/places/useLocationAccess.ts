import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';

export function useLocationAccess() {
  const { places } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: places.access,
    subscribed: useIsFocused(),
    staleTime: 0,
  });

  // Permission is changed outside the app.
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && void refetch());
    return () => foreground.remove();
  }, [refetch]);

  const isDenied = data?.permission === 'denied';
  const allow = useAction(() => (isDenied ? Linking.openSettings() : places.ask().finally(refetch)), {
    failure: 'Location could not be turned on.',
  });
  const decline = useAction(() => places.declineOffer().finally(refetch));

  return {
    permission: data?.permission,
    shouldOffer: data?.shouldOffer ?? false,
    /** Null where the app cannot: a page has no way to open its browser's permissions. */
    allow: isDenied && Platform.OS === 'web' ? null : allow.run,
    decline: decline.run,
  };
}
