import { syncPhotos } from './photoSync';
import { beginRound, type Outcome, type RoundSetup } from './round';
import { syncSnapshots } from './snapshotSync';

// Sync and backup load through this one module, because the web build loads at launch whatever two lazy ones share.
export { writeBackup } from './backupFile';
export { restoreBackup } from './restore/restore';
export { writeSharedTrip } from './sharedTrip/write';

/** One pass over the folder. It can be cut off anywhere: the next one starts from what is stored and listed. */
export async function syncRound(setup: RoundSetup): Promise<Outcome> {
  const round = await beginRound(setup);
  await syncSnapshots(round);
  await syncPhotos(round);
  return round.outcome;
}
