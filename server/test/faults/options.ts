import { parseArgs } from 'node:util';
import { z } from 'zod';

export interface Options {
  seed: string;
  submissionCount: number;
  killCount: number;
  /** Adds one failover of the database to each kill of a server. */
  hasFailovers: boolean;
}

const positiveInteger = z.coerce.number().int().positive();

const argumentsSchema = z.object({
  seed: z.string(),
  submissions: positiveInteger,
  kills: positiveInteger,
  failovers: z.boolean(),
});

export function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      submissions: { type: 'string', default: '600' },
      kills: { type: 'string', default: '3' },
      failovers: { type: 'boolean', default: false },
    },
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Invalid options:\n${z.prettifyError(result.error)}`);
  }
  const { seed, submissions, kills, failovers } = result.data;
  return {
    seed,
    submissionCount: submissions,
    killCount: kills,
    hasFailovers: failovers,
  };
}
