import { requireOptionalNativeModule } from 'expo';
import type { CloudEntry, CloudFolder, CloudListing, TransferProblem } from '@/types/sync';

interface NativeEntry {
  name: string;
  size: number;
  isDownloaded: boolean;
  isUploaded: boolean;
  errorCode?: number;
  errorMessage?: string;
}

/** modules/icloud-folder. Android has no such module. */
interface NativeFolder {
  isEntitled: boolean;
  account(known: string | null): Promise<string | null>;
  list(account: string): Promise<NativeEntry[]>;
  /** Every name that iCloud knows of. Null while the first search is running. */
  discover(account: string): Promise<string[] | null>;
  download(account: string, name: string): Promise<void>;
  read(account: string, name: string): Promise<Uint8Array>;
  write(account: string, name: string, bytes: Uint8Array): Promise<void>;
  remove(account: string, name: string): Promise<void>;
}

// NSUbiquitousFileNotUploadedDueToQuotaError and NSUbiquitousFileUbiquityServerNotAvailable.
const KNOWN_ERRORS: Record<number, TransferProblem> = { 4354: { kind: 'full' }, 4355: { kind: 'offline' } };

// A file that has not been downloaded is listed under its own name, or as ".name.icloud".
const PLACEHOLDER = /^\.(.+)\.icloud$/;

function toEntry({ name, size, isDownloaded, isUploaded, errorCode = 0, errorMessage }: NativeEntry): CloudEntry {
  const awaited = PLACEHOLDER.exec(name)?.[1];
  const isHere = isDownloaded && awaited === undefined;
  return {
    name: awaited ?? name,
    size: isHere ? size : null,
    isUploaded: isUploaded || !isHere,
    problem: KNOWN_ERRORS[errorCode] ?? (errorMessage ? { kind: 'failed', reason: errorMessage } : null),
  };
}

const native = requireOptionalNativeModule<NativeFolder>('ICloudFolder');

// The query hears of a removal a little later, and meanwhile the file would pass for one that iCloud holds.
let justRemoved = new Set<string>();

/** The folder is the first to have this device's own writes, and the query the first to have those of others. */
async function listAll(folder: NativeFolder, account: string): Promise<CloudListing> {
  const discovered = await folder.discover(account);
  const local = (await folder.list(account)).map(toEntry);
  const listed = new Set(local.map(({ name }) => name));
  const remote = (discovered ?? []).filter((name) => !listed.has(name));
  justRemoved = new Set(remote.filter((name) => justRemoved.has(name)));
  const awaited = remote
    .filter((name) => !justRemoved.has(name))
    .map((name) => ({ name, size: null, isUploaded: true, problem: null }));
  return { entries: [...local, ...awaited], isComplete: discovered !== null };
}

export const cloudFolder: CloudFolder = {
  isSupported: native?.isEntitled ?? false,
  async open(knownAccount) {
    const account = await native?.account(knownAccount);
    if (!native || !account) return null;
    return {
      account,
      list: () => listAll(native, account),
      download: (name) => native.download(account, name),
      read: (name) => native.read(account, name),
      write: (name, bytes) => native.write(account, name, bytes),
      remove: (name) => native.remove(account, name).then(() => void justRemoved.add(name)),
    };
  },
};
