import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { answerTo } from './sentenceCase';

const code = z.string().trim().toUpperCase().length(3);

const lineSchema = z.object({
  say: z.string(),
  trip: z.object({
    home: code,
    used: z.array(code).optional(),
    local: code.nullish().transform((local) => local ?? undefined),
    moved: z.boolean().optional(),
    people: z.array(z.string()).optional(),
    me: z
      .string()
      .nullish()
      .transform((me) => me ?? undefined),
    fund: z.boolean().optional(),
    today: z.iso.date().optional(),
  }),
});

readFileSync(0, 'utf8')
  .split('\n')
  .forEach((line, index) => {
    if (line.trim() === '') return;
    try {
      const { say, trip } = lineSchema.parse(JSON.parse(line));
      console.log(JSON.stringify(answerTo(say, trip)));
    } catch (error) {
      console.error(`Line ${index + 1}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
      process.exitCode = 1;
    }
  });
