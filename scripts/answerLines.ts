import { readFileSync } from 'node:fs';
import { z } from 'zod';

const code = z.string().trim().toUpperCase().length(3);

export const tripSchema = z.object({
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
});

/** Reads a JSON line at a time from standard input, and writes one for each. A bad line is reported and passed over. */
export async function answerLines<Line>(schema: z.ZodType<Line>, answer: (line: Line) => unknown): Promise<void> {
  for (const [index, line] of readFileSync(0, 'utf8').split('\n').entries()) {
    if (line.trim() === '') continue;
    try {
      console.log(JSON.stringify(await answer(schema.parse(JSON.parse(line.trim())))));
    } catch (error) {
      console.error(`Line ${index + 1}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
      process.exitCode = 1;
    }
  }
}
