import assert from 'node:assert/strict';
import { gunzipSync } from 'node:zlib';
import { createListService } from '@/lib/services/lists/listService';
import { createHandoverService } from '@/lib/services/people/handoverService';
import { createPeopleService } from '@/lib/services/people/peopleService';
import { sweepPhotoFiles, withPhotoFiles } from '@/lib/services/photos/photoFolder';
import { createBackupService } from '@/lib/services/sync/backupService';
import { createSyncService } from '@/lib/services/sync/syncService';
import { KINDS, type Kind } from '@/lib/storage/records';
import { createTestCore, tripInput, type TestCore, type TestSetup } from '@/test/support/core';
import { createTestPhotoFiles } from '@/test/support/photoFiles';
import { createTestVoice } from '@/test/support/voice';
import type { PickedFile, RestoreChoice, RestoreGuide } from '@/types/sync';
import { createCloud, type Cloud, type Replica } from './cloud';

export const photoBytes = (id: string) => new Uint8Array(Buffer.from(`picture ${id}`));

export const pickedFile = (bytes: Uint8Array): PickedFile => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
  close() {},
});

interface DeviceSetup extends TestSetup {
  photoFiles?: ReturnType<typeof createTestPhotoFiles>;
  forSync?: (core: TestCore) => TestCore;
}

function expectNoChoices(choices: RestoreChoice[]): RestoreChoice[] {
  assert.deepEqual(choices, []);
  return [];
}

/** The real services over real SQLite, with this replica as their iCloud. */
export async function createDevice(
  replica: Replica = createCloud().connect(),
  { photoFiles = createTestPhotoFiles(), forSync = (core) => core, ...setup }: DeviceSetup = {},
) {
  const core = await createTestCore(setup);
  const { repository, newId } = core;
  const folder = { repository, photoFiles };
  // Made on first use, since its work after each save would run outside the simulation's steps.
  let voiceService;
  const voice = () => (voiceService ??= createTestVoice(core));
  const connectivity = { isOnline: async () => replica.isOnline, onChanceToRetry: () => () => {} };

  /** A file that it shares goes to `pieces`. */
  const backups = (picked: PickedFile | null, pieces: Uint8Array[] = []) =>
    createBackupService(core, {
      photoFiles,
      voice: voice(),
      filePicker: { pick: async () => picked },
      share: {
        async shareFile({ content }) {
          assert(typeof content === 'function');
          await content((piece) => pieces.push(piece));
        },
        shareText: async () => 'shared',
      },
    });

  async function fileFrom(write: (service: ReturnType<typeof backups>) => Promise<unknown>) {
    const pieces: Uint8Array[] = [];
    await write(backups(null, pieces));
    return Buffer.concat(pieces);
  }

  return {
    ...core,
    replica,
    photoFiles,
    get voice() {
      return voice();
    },
    lists: createListService(core),
    people: createPeopleService(core),
    handovers: createHandoverService(core),
    sync: createSyncService(forSync(core), { cloudFolder: replica.adapter, connectivity, photoFiles }),
    list: <K extends Kind>(kind: K, tripId?: string) => repository.read((ledger) => ledger.list(kind, tripId)),
    sweep: () => sweepPhotoFiles(folder),

    async addPhoto({ id: expenseId, tripId }: { id: string; tripId: string }, id = newId(), bytes = photoBytes(id)) {
      const fileName = `${id}.jpg`;
      await withPhotoFiles(folder, [fileName], async () => {
        await photoFiles.write(fileName, bytes);
        await repository.write((ledger) =>
          ledger.put('photos', [
            { id, tripId, expenseId, fileName, position: 0, takenAt: ledger.now, lat: null, lng: null },
          ]),
        );
      });
      return id;
    },

    backUp: () => fileFrom((service) => service.save()),
    shareTrip: (tripId: string) => fileFrom((service) => service.shareTrip(tripId)),

    /** `pick` is given the choices, and answers with those to take. */
    restore(file: Uint8Array | PickedFile | null, pick = expectNoChoices, guide: Partial<RestoreGuide> = {}) {
      return backups(file instanceof Uint8Array ? pickedFile(file) : file).restore({
        identify: () => assert.fail('The user was asked who they are'),
        choose: async ({ choices }) => new Set(pick(choices).map(({ key }) => key)),
        onProgress() {},
        isCancelled: () => false,
        ...guide,
      });
    },

    /** Everything that devices must agree on. */
    async contents() {
      await sweepPhotoFiles(folder);
      const records: Partial<Record<Kind, unknown[]>> = {};
      for (const kind of KINDS) records[kind] = await repository.read((ledger) => ledger.find(kind, 'ORDER BY id'));
      const files = [...photoFiles.files].map(([name, bytes]) => [name, Buffer.from(bytes).toString('latin1')]);
      return { ...records, files: Object.fromEntries(files.sort()) };
    },
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** Syncs over a good connection until nothing moves any more. Gives each device's status. */
export async function settle(cloud: Cloud, devices: Device[]) {
  for (let round = 0; round < 25; round++) {
    const statuses = [];
    let isQuiet = true;
    for (const device of devices) {
      cloud.flush();
      statuses.push(await device.sync.syncNow());
      isQuiet &&= device.replica.transfers.length === 0;
    }
    if (isQuiet && statuses.every(({ state }) => state !== 'waiting')) return statuses;
  }
  throw new Error('The devices never stop syncing');
}

/** All that the server holds, as text. */
export const cloudText = ({ server }: Cloud) =>
  [...server].map(([name, bytes]) => (name.endsWith('.snapshot') ? gunzipSync(bytes) : Buffer.from(bytes))).join('\n');

/** Two devices that share a trip. `meet` syncs them, checks that they agree, and gives what they hold. */
export async function twoDevices() {
  const cloud = createCloud();
  const [phone, tablet] = [await createDevice(cloud.connect()), await createDevice(cloud.connect())];
  async function meet() {
    await settle(cloud, [phone, tablet]);
    const contents = await phone.contents();
    assert.deepEqual(await tablet.contents(), contents);
    return contents;
  }
  const trip = await phone.trips.add(tripInput());
  await meet();
  return { cloud, phone, tablet, trip, meet };
}
