import { z } from 'zod';
import { answerLines, tripSchema } from './answerLines';
import { loadHearing } from './speech/hearing';
import { readWav } from './speech/wav';

void loadHearing().then((hear) =>
  answerLines(z.object({ wav: z.string(), trip: tripSchema }), ({ wav, trip }) => hear(readWav(wav), trip)),
);
