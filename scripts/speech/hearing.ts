import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { parseSpeech } from '@/lib/domain/parse/speech';
import { speechHints } from '@/lib/domain/parse/speechHints';
import { Dictation } from '@/lib/domain/recogniser/dictation';
import { loadRecogniser } from '@/lib/platform/recogniser/moonshine';
import { answerOf, contextOf, type CaseTrip } from '../sentenceCase';
import { fetchParts } from './parts.mjs';
import { makeVocabulary } from './vocabulary';

/** The browser's recogniser and the app's reading of its transcripts, in Node. */
export async function loadHearing() {
  const parts = fetchParts();
  const recogniserFor = await loadRecogniser(await import(pathToFileURL(parts.runtimeScript).href), {
    runtime: readFileSync(parts.runtime),
    encoder: readFileSync(parts.encoder),
    decoder: readFileSync(parts.decoder),
    vocabulary: await makeVocabulary(),
  });
  return async (samples: Float32Array, trip: CaseTrip) => {
    const context = contextOf(trip);
    const dictation = new Dictation();
    dictation.add(samples);
    dictation.isFinished = true;
    await dictation.decode(recogniserFor(speechHints(context)));
    const result = parseSpeech(dictation.transcripts ?? [], context);
    return { ...answerOf(result), heard: result.transcript };
  };
}
