import type { AcousticModel } from '@/types/recogniser';
import type { Transcript } from '@/types/speech';
import { beamSearch, type Search } from './beamSearch';
import { rankTranscripts } from './ranking';
import { SAMPLE_RATE } from './voiceActivity';

/** Faster than anyone speaks. It stops a model that repeats itself. */
const PIECES_A_SECOND = 8;
const SPARE_PIECES = 6;

type Job = { model: AcousticModel } & Pick<Search, 'words' | 'width' | 'isOutdated'>;

/** The few best transcripts of one stretch of speech, or null if it was called off. */
export async function transcribe(speech: Float32Array, { model, ...job }: Job): Promise<Transcript[] | null> {
  const decode = await model.encode(speech);
  const mostSteps = SPARE_PIECES + Math.ceil((speech.length / SAMPLE_RATE) * PIECES_A_SECOND);
  const found = await beamSearch({ ...job, decode, pieces: model.pieces, mostSteps });
  return found && rankTranscripts(found);
}
