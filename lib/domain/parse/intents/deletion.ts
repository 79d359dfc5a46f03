import { CHANGE } from '@/lib/constants/vocabulary/intents/change';
import { DELETION } from '@/lib/constants/vocabulary/intents/deletion';
import type { IntentReader } from './intent';
import { readReference } from './reference';

export const deletion: IntentReader = {
  intent: 'delete',
  cues: [DELETION.verb, DELETION.complaint],
  weigh(outline) {
    // "Scratch that, it was 16" and "remove Ben from that" keep the entry.
    if (outline.says(CHANGE.leaves) || outline.says(DELETION.corrected)) return null;
    return outline.says(DELETION.verb) || outline.says(DELETION.complaint) ? 'sure' : null;
  },
  read(outline) {
    const end = outline.slots.length;
    const verb = outline.find(DELETION.verb) ?? { start: end, end: 0 };
    const object = readReference(outline, {
      start: verb.end,
      end: outline.find(DELETION.reason, verb.end + 1)?.start ?? end,
    });
    // "I logged the museum twice, delete one of them".
    const isNamed = object.words.length > 0 || object.amount !== null;
    const reference = isNamed || verb.start === 0 ? object : readReference(outline, { start: 0, end: verb.start });
    return { reference: { ...reference, isUndo: outline.says(DELETION.undo) } };
  },
};
