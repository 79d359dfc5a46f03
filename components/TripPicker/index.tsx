import { Fragment } from 'react';
import { lazyScreen } from '@/components/lazyScreen';
import { AppText } from '@/components/Shared/AppText';
import { Button, IconButton } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Screen } from '@/components/Shared/Screen';
import { OpenTripFileButton } from '@/components/Sync/OpenTripFile';
import { useRecoveredPhoto } from '@/lib/hooks/photos/useRecoveredPhoto';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useTalkLink } from '@/lib/hooks/trips/useTalkLink';
import type { TripFormSubject } from '@/lib/hooks/trips/useTripForm';
import { useTripPicker } from '@/lib/hooks/trips/useTripPicker';
import type { Trip } from '@/types/trip';
import { CalendarButton } from './CalendarButton';
import { useStyles } from './style';
import { TalkFooter } from './TalkFooter';
import { TripCard } from './TripCard';
import { TripMenu } from './TripMenu';

const TripForm = lazyScreen((screens) => screens.TripForm);

export function TripPicker() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isLoading, hasTrips, years, range, setRange, lastHomeCurrency, mayBeCleared, addSample, inProgress } =
    useTripPicker();
  useRecoveredPhoto();
  useTalkLink();
  const form = useSheet<TripFormSubject>();
  const menu = useSheet<Trip>();
  const create = () => form.open({ startDate: range?.start, endDate: range?.end, homeCurrency: lastHomeCurrency });
  const canCreate = hasTrips || range;
  const newTrip = (
    <Button
      kind={inProgress ? 'plain' : 'primary'}
      label={range ? 'New trip on these dates' : 'New trip'}
      icon="add"
      onPress={create}
    />
  );

  return (
    <Screen
      isRoot
      title="Trips"
      actions={
        <>
          {hasTrips && <IconButton label="Search" icon="search" onPress={() => navigation.navigate('Search', {})} />}
          <IconButton label="Settings" icon="settings-outline" onPress={() => navigation.navigate('Settings', {})} />
        </>
      }
      footer={
        inProgress ? (
          <TalkFooter key={inProgress.id} trip={inProgress}>
            {newTrip}
          </TalkFooter>
        ) : (
          canCreate && newTrip
        )
      }
    >
      <CalendarButton range={range} onChange={setRange} />
      {!isLoading && !canCreate && (
        <EmptyState
          icon="mic-outline"
          title="Say it, and it’s logged"
          message="Hold a button and say “lunch 15 euros card”. It lands in your trip’s ledger, converted and shared."
        >
          <Button label="Create your first trip" onPress={create} />
          <Button kind="quiet" label="Look around a sample" isBusy={addSample.isBusy} onPress={addSample.run} />
        </EmptyState>
      )}
      {range && years.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="No trips on these dates"
          message="Start one, or clear the dates to see every trip."
        />
      )}
      {years.map(([year, trips]) => (
        <Fragment key={year}>
          <AppText variant="title" role="heading" aria-level={2} style={styles.year}>
            {year}
          </AppText>
          {trips.map((trip) => (
            <TripCard
              key={trip.id}
              trip={trip}
              isInProgress={trip === inProgress}
              onOpen={() => navigation.navigate('Trip', { tripId: trip.id })}
              onMore={() => menu.open(trip)}
            />
          ))}
        </Fragment>
      ))}
      {!isLoading && <OpenTripFileButton />}
      {mayBeCleared && (
        <AppText variant="caption" isCentered style={styles.footnote}>
          This browser has not promised to keep your trips, and a private window forgets them. Back them up to a file
          now and then.
        </AppText>
      )}
      <TripMenu control={menu} onEdit={form.open} />
      {form.subject && <TripForm control={form} onSaved={() => setRange(null)} />}
    </Screen>
  );
}
