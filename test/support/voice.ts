import { withAnswers } from '@/lib/domain/entry/answers';
import { createCashService } from '@/lib/services/cash/cashService';
import { createHandoverService } from '@/lib/services/people/handoverService';
import { createExchanges } from '@/lib/services/rates/exchanges';
import { createVoiceService } from '@/lib/services/voice/voiceService';
import { expensesToRefund } from '@/lib/storage/queries/voice';
import type { Kind } from '@/lib/storage/records';
import type { Answers, Reply, Unfinished } from '@/types/entry';
import type { Utterance } from '@/types/speech';
import { createTestClock, createTestCore, TODAY, tripInput, type TestCore } from './core';

const NOON = `${TODAY}T12:00:00.000Z`;

/** With the real services behind it, and a rate provider that is never reached. */
export const createTestVoice = (core: TestCore) =>
  createVoiceService(core, {
    expenses: core.expenses,
    handovers: createHandoverService(core),
    cash: createCashService(core, core),
    rates: { ...createExchanges(core), fetchDay: async () => 'offline' },
  });

export async function setUpVoice({ zone = 'UTC', people = [], habits = {}, ...input } = {}) {
  const core = await createTestCore({ clock: createTestClock(NOON, zone) });
  const trip = await core.trips.add(tripInput(input));
  const team = people.map((name, sortOrder) => ({
    id: name,
    tripId: trip.id,
    name,
    joinedOn: null,
    leftOn: null,
    sortOrder,
  }));
  await core.repository.write((ledger) => ledger.put('people', team));
  await core.trips.edit(trip.id, habits);
  const voice = createTestVoice(core);
  const replies: Reply[] = [];
  voice.onReply((_, reply) => replies.push(reply));
  const saved = () => core.repository.read((ledger) => expensesToRefund(ledger, trip.id));
  return {
    ...core,
    trip,
    voice,
    saved,
    prices: async () => (await saved()).map(({ amount, currency }) => `${amount} ${currency}`).sort(),
    /** The waiting entry, or null when the sentence was saved. */
    async say(said: string | Utterance) {
      const unfinished = (await voice.log(trip.id, said)) as Unfinished | null;
      return unfinished && voice.waiting.find(unfinished.entryId);
    },
    replies,
    /** The card that a sentence leaves. */
    async tell(said: string | Utterance) {
      const count = replies.length;
      await voice.log(trip.id, said);
      return replies[count];
    },
    list: (kind: Kind) => core.repository.read((ledger) => ledger.list(kind, trip.id)),
    async answer({ id }: { id: string }, changes: Partial<Answers> = {}) {
      await voice.waiting.revise(id, (entry) => withAnswers(entry, changes));
      await voice.save(id);
    },
    async relaunch() {
      const { waiting } = createTestVoice(core);
      await waiting.load();
      return waiting.all();
    },
  };
}
