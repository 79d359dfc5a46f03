import { List } from '@/components/Shared/List';
import { ListRow } from '@/components/Shared/ListRow';
import { Sheet } from '@/components/Shared/Sheet';
import { formatDay, timeOf } from '@/lib/domain/days';
import { stopAmount, stopName, type Stop } from '@/lib/domain/places/stops';
import { countOf } from '@/lib/domain/text';
import type { SheetControl } from '@/lib/hooks/shared/useSheet';
import { PinFace } from './PinFace';

/** The expenses that share a pin. */
export function StopsSheet({ control, onOpen }: { control: SheetControl<Stop[]>; onOpen: (stop: Stop) => void }) {
  const stops = control.subject ?? [];
  return (
    <Sheet control={control} title={`${countOf(stops.length, 'expense')} here`} isTall>
      <List
        data={stops}
        keyExtractor={({ id }) => id}
        renderItem={({ item: stop }) => {
          const detail = [`${formatDay(stop.day)}, ${timeOf(stop)}`, stop.placeName].filter(Boolean).join(' · ');
          return (
            <ListRow
              aria-label={`${stopName(stop)}, ${stopAmount(stop)}, ${detail}`}
              leading={<PinFace number={stop.number} />}
              title={stop.item}
              detail={detail}
              value={stopAmount(stop)}
              onPress={() => control.close(() => onOpen(stop))}
            />
          );
        }}
      />
    </Sheet>
  );
}
