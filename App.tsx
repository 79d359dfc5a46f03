import { Launch } from '@/components/Launch';
import { setDeviceDecimalMark } from '@/lib/domain/money/format';
import { createQueryClient } from '@/lib/hooks/shared/queryClient';
import { APPEARANCE } from '@/lib/hooks/shared/useAppearance';
import { ledgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { settingQuery } from '@/lib/hooks/shared/useSetting';
import { TRIPS_QUERY } from '@/lib/hooks/trips/queries';
import { clock } from '@/lib/platform/clock';
import { cloudFolder } from '@/lib/platform/cloudFolder';
import { connectivity } from '@/lib/platform/connectivity';
import { openDatabase } from '@/lib/platform/database';
import { filePicker } from '@/lib/platform/filePicker';
import { haptics } from '@/lib/platform/haptics';
import { location } from '@/lib/platform/location';
import { newId } from '@/lib/platform/newId';
import { keepOfflineCopy, takeUpdate } from '@/lib/platform/offlineCopy';
import { photoFiles } from '@/lib/platform/photoFiles';
import { photoPicker } from '@/lib/platform/photoPicker';
import { printer } from '@/lib/platform/printer';
import { rateProvider } from '@/lib/platform/rateProvider';
import { regionDecimalMark } from '@/lib/platform/region';
import { settingsStore } from '@/lib/platform/settingsStore';
import { share } from '@/lib/platform/share';
import { speech } from '@/lib/platform/speech';
import { storage } from '@/lib/platform/storage';
import { createServices } from '@/lib/services/services';
import { openRepository } from '@/lib/storage/repository';
import { AppNavigator } from '@/navigation/AppNavigator';

async function openApp(onWaiting: () => void) {
  setDeviceDecimalMark(regionDecimalMark());
  await storage.claim(onWaiting);
  await takeUpdate();
  const repository = await openRepository(await openDatabase(), { now: () => new Date().toISOString(), newId });
  const services = createServices(
    { repository, clock, newId, settings: settingsStore },
    {
      cloudFolder,
      connectivity,
      filePicker,
      haptics,
      location,
      photoFiles,
      photoPicker,
      printer,
      rateProvider,
      share,
      speech,
      storage,
    },
  );
  const queryClient = createQueryClient(repository);
  // Ahead of the background work in the ledger's queue, and so that the picker is drawn once, with its trips.
  await Promise.all([
    queryClient.prefetchQuery(ledgerQuery(repository, TRIPS_QUERY)),
    queryClient.prefetchQuery(settingQuery(settingsStore, APPEARANCE)),
  ]);
  void keepOfflineCopy();
  return { services, queryClient };
}

export default function App() {
  return (
    <Launch open={openApp}>
      <AppNavigator />
    </Launch>
  );
}
