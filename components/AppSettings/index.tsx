import { HandoversExportRow } from '@/components/HandoversScreen/HandoversExport';
import { Section } from '@/components/Shared/Card';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { ListRow } from '@/components/Shared/ListRow';
import { Screen } from '@/components/Shared/Screen';
import { SyncSection } from '@/components/Sync/SyncSection';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useAppearance, type Appearance } from '@/lib/hooks/shared/useAppearance';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { Id } from '@/types/basics';
import { Credits } from './Credits';
import { Privacy } from './Privacy';

const APPEARANCES: [Appearance, string][] = [
  ['dark', 'Dark'],
  ['light', 'Light'],
  ['system', 'System'],
];

export function AppSettings({ tripId }: { tripId?: Id }) {
  const { csv } = useServices();
  const navigation = useAppNavigation();
  const [appearance, setAppearance] = useAppearance();
  const choose = useAction(setAppearance, { isRepeatable: true });
  const exporting = useAction((only?: Id) => csv.exportTrips(only), { failure: 'The file could not be made.' });
  return (
    <Screen title="Settings">
      <Section title="Export CSV">
        {tripId && (
          <ListRow
            title="Export this trip"
            icon="share-outline"
            disabled={exporting.isBusy}
            onPress={() => exporting.run(tripId)}
          />
        )}
        {tripId && <HandoversExportRow tripId={tripId} />}
        <ListRow title="Export all trips" icon="albums-outline" disabled={exporting.isBusy} onPress={exporting.run} />
      </Section>
      <Section title="Lists">
        <ListRow title="Categories" icon="pricetags-outline" onPress={() => navigation.navigate('Categories')} />
        <ListRow title="Payment methods" icon="card-outline" onPress={() => navigation.navigate('PaymentMethods')} />
      </Section>
      <Section title="Appearance">
        <ChipRow>
          {APPEARANCES.map(([value, label]) => (
            <Chip key={value} label={label} isSelected={value === appearance} onPress={() => choose.run(value)} />
          ))}
        </ChipRow>
      </Section>
      <SyncSection />
      <Privacy />
      <Credits />
    </Screen>
  );
}
