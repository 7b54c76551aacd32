/** Returns SQL for a DATETIME `column` as `Date.toISOString` writes it, for use inside `JSON_OBJECT`. */
export function getIsoTimestampSql(column: string): string {
  return `CONCAT(REPLACE(${column}, ' ', 'T'), 'Z')`;
}
