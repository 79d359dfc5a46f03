import type { AccountFolder, CloudFolder, TransferProblem } from '@/types/sync';

/** One device's copy of the folder. */
export interface Replica {
  files: Map<string, { bytes?: Uint8Array | null; isUploaded: boolean; problem?: TransferProblem }>;
  transfers: { name: string; run(): unknown }[];
  isOnline: boolean;
  account: string | null;
  adapter: CloudFolder;
  notice(name: string): void;
  transfer(index?: number): void;
  truncate(name: string): void;
}

export type Cloud = ReturnType<typeof createCloud>;

/**
 * A stand-in for iCloud, written from Apple's documentation. Each device has its own copy of the folder, and
 * nothing moves between a copy and the server until a test moves it.
 */
export function createCloud() {
  const server = new Map<string, Uint8Array>();
  const everStored: [string, Uint8Array][] = [];
  const replicas: Replica[] = [];
  const cloud = { server, isFull: false, writes: 0, connect, flush, put, repeat, damage };

  function announce(name: string) {
    for (const replica of replicas) replica.transfers.push({ name, run: () => replica.notice(name) });
  }

  function put(name: string, bytes: Uint8Array) {
    server.set(name, bytes);
    everStored.push([name, bytes]);
    announce(name);
  }

  /** Brings back a file that was there once. */
  function repeat(pick: <Item>(items: Item[]) => Item) {
    if (everStored.length > 0) put(...pick(everStored));
  }

  /** Spoils the server's file for good. */
  function damage(name: string, spoil: (bytes: Uint8Array) => Uint8Array) {
    server.set(name, spoil(server.get(name)!));
    announce(name);
  }

  function connect() {
    const files: Replica['files'] = new Map();
    const replica: Replica = {
      files,
      transfers: [],
      isOnline: true,
      account: 'ana',

      notice(name) {
        const file = files.get(name);
        if (server.has(name)) files.set(name, { bytes: file?.bytes ? server.get(name) : null, isUploaded: true });
        else if (file?.isUploaded) files.delete(name);
      },

      /** Runs one waiting transfer, which need not be the oldest. */
      transfer(index = 0) {
        if (!replica.isOnline || index >= replica.transfers.length) return;
        const [next] = replica.transfers.splice(index, 1);
        if (next?.run() === 'later') replica.transfers.push(next);
      },

      /** Cuts this device's copy short until the download is finished. */
      truncate(name) {
        const file = files.get(name);
        if (!file?.bytes || !file.isUploaded) return;
        file.bytes = file.bytes.slice(0, file.bytes.length >> 1);
        replica.transfers.push({ name, run: () => replica.notice(name) });
      },

      adapter: {
        isSupported: true,
        open: async () => (replica.account ? { account: replica.account, ...folder } : null),
      },
    };

    function upload(name: string) {
      const file = files.get(name);
      if (!file) return;
      if (cloud.isFull) {
        file.problem = { kind: 'full' };
        return 'later';
      }
      files.set(name, { bytes: file.bytes, isUploaded: true });
      put(name, file.bytes!);
    }

    const folder: Omit<AccountFolder, 'account'> = {
      list: async () => ({
        isComplete: true,
        entries: [...files].map(([name, { bytes, isUploaded, problem = null }]) => ({
          name,
          size: bytes?.length ?? null,
          isUploaded,
          problem,
        })),
      }),
      async download(name) {
        const run = () => void (files.has(name) && server.has(name) && (files.get(name)!.bytes = server.get(name)));
        replica.transfers.push({ name, run });
      },
      async read(name) {
        const bytes = files.get(name)?.bytes;
        if (!bytes) throw new Error('The file does not exist.');
        return bytes;
      },
      async write(name, bytes) {
        if (everStored.some(([stored]) => stored === name)) throw new Error(`A second writer of ${name}`);
        cloud.writes++;
        files.set(name, { bytes, isUploaded: false });
        replica.transfers.push({ name, run: () => upload(name) });
      },
      async remove(name) {
        const wasUploaded = files.get(name)?.isUploaded;
        files.delete(name);
        if (wasUploaded) replica.transfers.push({ name, run: () => server.delete(name) && announce(name) });
      },
    };

    replicas.push(replica);
    for (const name of server.keys()) replica.notice(name);
    return replica;
  }

  /** Finishes every transfer that can be finished. */
  function flush() {
    for (let pass = 0; pass < 2; pass++) {
      for (const replica of replicas) replica.transfers.map(() => 0).forEach(() => replica.transfer());
    }
  }

  return cloud;
}
