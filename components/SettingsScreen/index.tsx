import { Screen } from '@/components/Shared/Screen';
import { SyncSection } from '@/components/Sync/SyncSection';
export function SettingsScreen(_props: { tripId?: string }) {
  return (
    <Screen title="Settings">
      <SyncSection />
    </Screen>
  );
}
