import { View } from 'react-native';
import type { IconName } from '@/components/Shared/Icon';
import { ListRow } from '@/components/Shared/ListRow';
import { OptionSheet, type Option } from '@/components/Shared/OptionField';
import { Sheet } from '@/components/Shared/Sheet';
import { TripSharingDefaults } from '@/components/Sharing/TripSharingDefaults';
import { usePaymentMethods } from '@/lib/hooks/lists/queries';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { TripChanges } from '@/lib/services/trips/tripService';
import type { Trip } from '@/types/trip';

const ASK = { id: null, name: 'Ask me' };

const I_PAID_MEANINGS: Option<Trip['iPaidMeans']>[] = [
  ASK,
  { id: 'fund', name: 'The team fund' },
  { id: 'me', name: 'My own money' },
];

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value>({ icon, ...choice }: ChoiceRowProps<Value>) {
  const sheet = useSheet();
  const chosen = choice.options.find(({ id }) => id === choice.value);
  return (
    <>
      <ListRow title={choice.title} icon={icon} value={chosen?.name} onPress={sheet.open} />
      <OptionSheet control={sheet} {...choice} />
    </>
  );
}

interface Props {
  control: AnySheetControl;
  trip: Trip;
  onEdit: () => void;
  onShare: () => void;
  onExamples: () => void;
}

export function TripOptions({ control, trip, onEdit, onShare, onExamples }: Props) {
  const { trips } = useServices();
  const methods = usePaymentMethods() ?? [];
  const change = useAction((changes: TripChanges) => trips.edit(trip.id, changes), { isRepeatable: true });
  return (
    <Sheet control={control} title="Trip options">
      <View>
        <ListRow title="Name, dates and currency" icon="create-outline" onPress={() => control.close(onEdit)} />
        <ListRow title="Share this trip" icon="share-outline" onPress={() => control.close(onShare)} />
        <ChoiceRow
          title="Usual payment"
          icon="card-outline"
          options={[ASK, ...methods]}
          value={methods.find(({ id }) => id === trip.usualPaymentMethodId)?.id ?? null}
          onChange={(usualPaymentMethodId) => change.run({ usualPaymentMethodId })}
        />
        {trip.iPaidMeans && (
          <ChoiceRow
            title="“I paid” means"
            icon="wallet-outline"
            options={I_PAID_MEANINGS}
            value={trip.iPaidMeans}
            onChange={(iPaidMeans) => change.run({ iPaidMeans })}
          />
        )}
        <TripSharingDefaults trip={trip} />
        <ListRow title="What can I say?" icon="chatbubble-outline" onPress={() => control.close(onExamples)} />
      </View>
    </Sheet>
  );
}
