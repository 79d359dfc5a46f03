import { z } from 'zod';
import { answerLines, tripSchema } from './answerLines';
import { answerTo } from './sentenceCase';

void answerLines(z.object({ say: z.string(), trip: tripSchema }), ({ say, trip }) => answerTo(say, trip));
