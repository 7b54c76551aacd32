import assert from 'node:assert/strict';
import { spawn, type ChildProcess } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePort } from '../../../dev/ports.js';
import { killProcess } from '../killProcess.js';
import { waitUntil } from '../waitUntil.js';
import { GroupMember } from './GroupMember.js';

const MEMBER_COUNT = 3;
const PROXY_TIMEOUT_MS = 30_000;

function formatProxyConfig(proxyPort: string, memberPorts: string[]): string {
  const serverLines = memberPorts.map(
    (port) => `  server member${port} 127.0.0.1:${port}\n`
  );
  return `global
  maxconn 500
  external-check
  insecure-fork-wanted
listen mysql
  bind 127.0.0.1:${proxyPort}
  timeout connect 1s
  timeout check 5s
  timeout client 10m
  timeout server 10m
  option external-check
  external-check path "${process.env.PATH}"
  external-check command "${join(import.meta.dirname, 'check-primary.sh')}"
  default-server check inter 500ms fall 2 rise 1 on-marked-down shutdown-sessions
${serverLines.join('')}`;
}

/** Three MySQL servers in Group Replication, behind an HAProxy that follows their primary. */
export class ReplicationGroup {
  private readonly directory = mkdtempSync(join(tmpdir(), 'jikapay-group-'));
  private members: GroupMember[] = [];
  private proxy: ChildProcess | undefined;

  /** Returns the URL of the proxy. */
  async start(): Promise<string> {
    const ports = await Promise.all(
      Array.from({ length: MEMBER_COUNT }, findFreePort)
    );
    this.members = ports.map(
      (port) => new GroupMember(port, ports, join(this.directory, port))
    );
    await Promise.all(this.members.map((member) => member.initialize()));
    for (const [index, member] of this.members.entries()) {
      await (index === 0 ? member.bootstrapGroup() : member.joinGroup());
    }

    const proxyPort = await findFreePort();
    const configPath = join(this.directory, 'haproxy.cfg');
    await writeFile(configPath, formatProxyConfig(proxyPort, ports));
    this.proxy = spawn('haproxy', ['-db', '-f', configPath]);
    // HAProxy routes to every server until its first checks have failed.
    let proxyLog = '';
    this.proxy.stderr?.on('data', (chunk) => (proxyLog += chunk));
    const isReady = await waitUntil(
      () => proxyLog.split('is DOWN').length >= MEMBER_COUNT,
      PROXY_TIMEOUT_MS
    );
    assert(isReady, `HAProxy did not find the primary: ${proxyLog}`);
    return `mysql://root@127.0.0.1:${proxyPort}`;
  }

  async stop(): Promise<void> {
    await killProcess(this.proxy);
    await Promise.all(this.members.map((member) => member.kill()));
    await rm(this.directory, { recursive: true });
  }

  async getMember(role: 'PRIMARY' | 'SECONDARY'): Promise<GroupMember> {
    const roles = await Promise.all(
      this.members.map((member) => member.findRole())
    );
    const member = this.members[roles.indexOf(role)];
    assert(member, `No member has the role ${role}`);
    return member;
  }
}
