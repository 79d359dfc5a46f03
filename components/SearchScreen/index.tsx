import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Loading } from '@/components/Shared/Loading';
import { Screen } from '@/components/Shared/Screen';
import { tidyText } from '@/lib/domain/text';
import { useSearch } from '@/lib/hooks/search/useSearch';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { useTrips } from '@/lib/hooks/trips/queries';
import type { StackRoutes } from '@/types/routes';
import { FoundList } from './FoundList';
import { QueryField } from './QueryField';
import { useStyles } from './style';

export function SearchScreen({ tripId, query: asked = '' }: StackRoutes['Search']) {
  const styles = useStyles();
  const { header } = usePageInsets();
  const trips = useTrips();
  const [query, setQuery] = useState(asked);
  const [within, setWithin] = useState(tripId);
  const answer = useSearch(tidyText(query), within);
  return (
    <Screen title={within ? 'Search this trip' : 'Search all trips'} scrolls={false}>
      <View style={[styles.top, { paddingTop: header }]}>
        <QueryField value={query} onChange={setQuery} autoFocus={!asked} />
        {tripId && trips && trips.length > 1 && (
          <ChipRow>
            <Chip label="This trip" isSelected={!!within} onPress={() => setWithin(tripId)} />
            <Chip label="All trips" isSelected={!within} onPress={() => setWithin(undefined)} />
          </ChipRow>
        )}
      </View>
      {answer && trips ? <FoundList answer={answer} trips={trips} /> : <Loading />}
    </Screen>
  );
}
