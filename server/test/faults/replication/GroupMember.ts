import assert from 'node:assert/strict';
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { userInfo } from 'node:os';
import { promisify } from 'node:util';
import mysql from 'mysql2/promise';
import { killProcess } from '../killProcess.js';
import { waitUntil } from '../waitUntil.js';

const START_TIMEOUT_MS = 180_000;
const GROUP_NAME = '6f1d4a52-7c1e-4b0a-9d55-3a1f0c9e8b21';

const RECOVERY_USER_SQL = `
  SET sql_log_bin = 0;
  CREATE USER recovery IDENTIFIED BY 'recovery';
  GRANT REPLICATION SLAVE, CONNECTION_ADMIN, BACKUP_ADMIN, GROUP_REPLICATION_STREAM ON *.* TO recovery;
  CHANGE REPLICATION SOURCE TO SOURCE_USER = 'recovery', SOURCE_PASSWORD = 'recovery'
    FOR CHANNEL 'group_replication_recovery'`;

/** One `mysqld` process of a replication group on loopback. */
export class GroupMember {
  private child: ChildProcess | undefined;

  constructor(
    readonly port: string,
    private readonly groupPorts: string[],
    private readonly dataDirectory: string
  ) {}

  async initialize(): Promise<void> {
    await promisify(execFile)('mysqld', [
      ...this.getCommonArguments(),
      '--initialize-insecure',
    ]);
    await this.start();
    await this.executeSql(RECOVERY_USER_SQL);
  }

  async start(): Promise<void> {
    const seeds = this.groupPorts.map((port) => `127.0.0.1:${port}`);
    const serverArguments = [
      ...this.getCommonArguments(),
      '--bind-address=127.0.0.1',
      `--port=${this.port}`,
      '--socket=mysql.sock',
      '--mysqlx=OFF',
      '--log-error=error.log',
      `--server-id=${this.port}`,
      '--report-host=127.0.0.1',
      '--gtid-mode=ON',
      '--enforce-gtid-consistency=ON',
      '--plugin-load-add=group_replication.so',
      `--group-replication-group-name=${GROUP_NAME}`,
      '--group-replication-communication-stack=MYSQL',
      `--group-replication-local-address=127.0.0.1:${this.port}`,
      `--group-replication-group-seeds=${seeds.join()}`,
      '--group-replication-start-on-boot=OFF',
      '--group-replication-recovery-get-public-key=ON',
      '--group-replication-member-expel-timeout=0',
    ];
    this.child = spawn('mysqld', serverArguments, { stdio: 'ignore' });
    const isListening = await waitUntil(
      () => this.executeSql('SELECT 1').then(Boolean, () => false),
      START_TIMEOUT_MS
    );
    assert(isListening, `mysqld does not listen on port ${this.port}`);
  }

  async bootstrapGroup(): Promise<void> {
    await this.executeSql('SET GLOBAL group_replication_bootstrap_group = ON');
    await this.joinGroup();
    await this.executeSql('SET GLOBAL group_replication_bootstrap_group = OFF');
  }

  async joinGroup(): Promise<void> {
    await this.executeSql('START GROUP_REPLICATION');
    const isOnline = await waitUntil(
      async () => (await this.findRole()) !== undefined,
      START_TIMEOUT_MS
    );
    assert(isOnline, `The member on port ${this.port} did not come online`);
  }

  /** Returns undefined unless the member is online. */
  async findRole(): Promise<'PRIMARY' | 'SECONDARY' | undefined> {
    const [member] = await this.executeSql(
      `SELECT member_role AS role FROM performance_schema.replication_group_members
       WHERE member_id = @@server_uuid AND member_state = 'ONLINE'`
    );
    return member?.role;
  }

  async promoteToPrimary(): Promise<void> {
    await this.executeSql(
      'SELECT group_replication_set_as_primary(@@server_uuid)'
    );
  }

  kill(): Promise<void> {
    return killProcess(this.child);
  }

  private getCommonArguments(): string[] {
    return [
      '--no-defaults',
      `--user=${userInfo().username}`,
      `--datadir=${this.dataDirectory}`,
    ];
  }

  private async executeSql(sql: string): Promise<mysql.RowDataPacket[]> {
    const connection = await mysql.createConnection({
      uri: `mysql://root@127.0.0.1:${this.port}`,
      multipleStatements: true,
    });
    try {
      const [rows] = await connection.query<mysql.RowDataPacket[]>(sql);
      return rows;
    } finally {
      await connection.end();
    }
  }
}
