import type { Unsubscribe } from '../../src/services/types';

/** The subscribers of one kind of event. */
export class HandlerSet<Value> {
  private readonly handlers = new Set<(value: Value) => void>();

  subscribe(handler: (value: Value) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => {
      this.handlers.delete(handler);
    };
  }

  emit(value: Value): void {
    this.handlers.forEach((handler) => handler(value));
  }
}
