import type { Connection, QueryResult, SqlList, SqlValue } from './queries.js';

/**
 * Lets concurrent callbacks use one database transaction. It sends their
 * statements one at a time, and none after the first failure: a deadlock ends
 * the transaction, and MySQL would autocommit each later statement.
 */
export class SharedConnection implements Connection {
  private lastStatement: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: Connection) {}

  execute(sql: string, values: SqlValue[]): Promise<QueryResult> {
    return this.enqueueStatement(() => this.connection.execute(sql, values));
  }

  query(sql: string, values?: SqlList): Promise<QueryResult> {
    return this.enqueueStatement(() => this.connection.query(sql, values));
  }

  /** Always fails, because it would commit the other callbacks' partial writes. */
  commit(): Promise<void> {
    return this.enqueueStatement(() => {
      throw new Error('A callback cannot commit a shared transaction');
    });
  }

  /** Waits for the queued statements. */
  hasFailed(): Promise<boolean> {
    return this.lastStatement.then(
      () => false,
      () => true
    );
  }

  private enqueueStatement<Result>(
    sendStatement: () => Promise<Result>
  ): Promise<Result> {
    const statement = this.lastStatement.then(sendStatement);
    this.lastStatement = statement;
    return statement;
  }
}
