import { View } from 'react-native';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Loading } from '@/components/Shared/Loading';
import { Notice } from '@/components/Shared/Notice';
import { TabPage } from '@/components/Shared/Screen';
import { countOf } from '@/lib/domain/text';
import { useMapTab } from '@/lib/hooks/places/useMapTab';
import type { Trip } from '@/types/trip';
import { usePreloadDrawnMap } from './LazyDrawnMap';
import { PermissionNotice } from './PermissionNotice';
import { StopsSheet } from './StopsSheet';
import { useStyles } from './style';
import { TripMap } from './TripMap';

export function MapTab({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const { route, sharedPin, openPin, openStop } = useMapTab(trip.id);
  usePreloadDrawnMap();
  if (!route) {
    return (
      <TabPage>
        <Loading />
      </TabPage>
    );
  }
  const { stops, unlocatedCount } = route;
  return (
    <TabPage>
      {unlocatedCount > 0 && (
        <Notice icon="location-outline" message={`${countOf(unlocatedCount, 'expense')} without location`} />
      )}
      <PermissionNotice />
      {stops.length > 0 ? (
        <View style={styles.room}>
          <TripMap stops={stops} fitTo={stops} onOpenPin={openPin} />
        </View>
      ) : (
        <EmptyState
          icon="map-outline"
          title="No route yet"
          message="Expenses with a location appear here in time order. Log one, or open an expense and set its location."
        />
      )}
      <StopsSheet control={sharedPin} onOpen={openStop} />
    </TabPage>
  );
}
