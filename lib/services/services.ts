import type { cloudFolder } from '@/lib/platform/cloudFolder';
import type { filePicker } from '@/lib/platform/filePicker';
import type { haptics } from '@/lib/platform/haptics';
import type { location } from '@/lib/platform/location';
import type { photoPicker } from '@/lib/platform/photoPicker';
import type { printer } from '@/lib/platform/printer';
import type { rateProvider } from '@/lib/platform/rateProvider';
import type { speech } from '@/lib/platform/speech';
import { createBudgetService } from '@/lib/services/budgets/budgetService';
import { createCsvService } from '@/lib/services/csv/csvService';
import { createExpenseService } from '@/lib/services/expenses/expenseService';
import { createListService } from '@/lib/services/lists/listService';
import { createSharingService } from '@/lib/services/sharing/sharingService';
import { createTripService } from '@/lib/services/trips/tripService';
import { adoptFormerLessons, formerLessons } from '@/lib/storage/queries/lessons';
import type { Connectivity, ShareAdapter, StorageAdapter } from '@/types/adapters';
import type { PhotoFiles } from '@/types/photoAdapters';
import { createBookService } from './book/bookService';
import { createCashService } from './cash/cashService';
import type { Core } from './core';
import { createHandoverService } from './people/handoverService';
import { createPeopleService } from './people/peopleService';
import { createPhotoService } from './photos/photoService';
import { createPlaceService } from './places/placeService';
import { createRateService } from './rates/rateService';
import { createBackupService } from './sync/backupService';
import { createSyncService } from './sync/syncService';
import { createVoiceService } from './voice/voiceService';

export interface Adapters {
  cloudFolder: typeof cloudFolder;
  connectivity: Connectivity;
  filePicker: typeof filePicker;
  haptics: typeof haptics;
  location: typeof location;
  photoFiles: PhotoFiles;
  photoPicker: typeof photoPicker;
  printer: typeof printer;
  rateProvider: typeof rateProvider;
  share: ShareAdapter;
  speech: typeof speech;
  storage: StorageAdapter;
}

/** Each service names the parts that it needs, and is handed them all. */
export function createServices(core: Core, adapters: Adapters) {
  const expenses = createExpenseService(core);
  const rates = createRateService(core, adapters);
  const cash = createCashService(core, { expenses });
  const handovers = createHandoverService(core);
  const voice = createVoiceService(core, { expenses, rates, cash, handovers });
  const parts = { ...adapters, expenses, voice };
  return {
    ...core,
    adapters,
    expenses,
    trips: createTripService(core),
    budgets: createBudgetService(core),
    lists: createListService(core),
    csv: createCsvService(core, parts),
    voice,
    rates,
    cash,
    people: createPeopleService(core),
    handovers,
    sharing: createSharingService(core),
    book: createBookService(core, parts),
    photos: createPhotoService(core, parts),
    places: createPlaceService(core, parts),
    sync: createSyncService(core, parts),
    backup: createBackupService(core, parts),
  };
}

export type Services = ReturnType<typeof createServices>;

/** Starts the work that goes on in the background. Returns the way to stop it. */
export function startServices({ repository, rates, photos, places, sync }: Services): () => void {
  // If this fails, the lessons serve from where they are until the next launch.
  repository
    .read(formerLessons)
    .then((lessons) => (lessons.length > 0 ? repository.write(adoptFormerLessons) : undefined))
    .catch(() => undefined);
  const stops = [rates, photos, places, sync].map((service) => service.start());
  return () => stops.forEach((stop) => stop());
}
