import { parseArgs } from 'node:util';
import { z } from 'zod';

export interface Options {
  seed: string;
  submissionCount: number;
  killCount: number;
}

const positiveInteger = z.coerce.number().int().positive();

const argumentsSchema = z.object({
  seed: z.string(),
  submissions: positiveInteger,
  kills: positiveInteger,
});

export function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      submissions: { type: 'string', default: '600' },
      kills: { type: 'string', default: '3' },
    },
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Invalid options:\n${z.prettifyError(result.error)}`);
  }
  const { seed, submissions, kills } = result.data;
  return { seed, submissionCount: submissions, killCount: kills };
}
