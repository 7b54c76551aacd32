import type { CheckResult } from './invariants/index.js';
import type { Statistics } from './statistics.js';

const GROUP_COLUMN_WIDTH = 18;
const MAX_PRINTED_VIOLATION_COUNT = 5;

export function printStatistics(statistics: Statistics): void {
  for (const [group, counts] of Object.entries(statistics)) {
    const cells = Object.entries(counts).map(
      ([name, count]) => `${name} ${count}`
    );
    console.log(group.padEnd(GROUP_COLUMN_WIDTH) + cells.join(', '));
  }
}

export function printCheckResult({ title, violations }: CheckResult): void {
  if (violations.length === 0) {
    console.log(`ok    ${title}`);
    return;
  }
  console.log(`FAIL  ${title} (violations: ${violations.length})`);
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATION_COUNT)) {
    console.log(`        ${violation}`);
  }
}
