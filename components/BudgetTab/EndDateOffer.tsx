import { Button } from '@/components/Shared/Button';
import { MonthCalendar } from '@/components/Shared/MonthCalendar';
import { Notice } from '@/components/Shared/Notice';
import { Sheet } from '@/components/Shared/Sheet';
import { nearestTripDay } from '@/lib/domain/budgets/allowance';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Day } from '@/types/basics';
import type { Trip } from '@/types/trip';

export function EndDateOffer({ trip, today, message }: { trip: Trip; today: Day; message: string }) {
  const { trips } = useServices();
  const sheet = useSheet();
  const setEnd = useAction((endDate: Day) => trips.edit(trip.id, { endDate }));
  if (trip.endDate !== null) return null;
  return (
    <>
      <Notice icon="calendar-outline" message={message}>
        <Button kind="quiet" label="Set an end date" onPress={sheet.open} />
      </Notice>
      <Sheet control={sheet} title="Last day of the trip">
        <MonthCalendar
          start={null}
          near={nearestTripDay(trip, today)}
          earliest={trip.startDate}
          onPick={(day) => sheet.close(() => void setEnd.run(day))}
        />
      </Sheet>
    </>
  );
}
