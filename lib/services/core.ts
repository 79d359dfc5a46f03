import type { Repository } from '@/lib/storage/repository';
import type { Id } from '@/types/basics';
import type { Clock, SettingsStore } from '@/types/adapters';

/** What every service is given. */
export interface Core {
  repository: Repository;
  clock: Clock;
  newId: () => Id;
  settings: SettingsStore;
}
