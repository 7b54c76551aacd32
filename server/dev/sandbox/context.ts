import type { EventEmitter } from 'node:events';
import type { Dependencies } from '../../src/dependencies.js';
import type { Clock } from '../../src/time.js';
import type { SandboxState } from './state.js';

export interface AdjustableClock extends Clock {
  advance(durationMs: number): void;
}

/** The first parameter of every sandbox function. */
export interface Sandbox {
  url: string;
  /** The server instances that receive webhooks and terminal calls. */
  apiUrls: string[];
  state: SandboxState;
  clock: AdjustableClock;
  /** For the stand-ins that call the server's own services: seeds, the reviewer and hold decisions. */
  dependencies: Dependencies;
  /** Emits a reference when its delayed instruction has been executed. */
  executions: EventEmitter;
}
