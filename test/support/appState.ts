import { AppState, type AppStateStatus } from 'react-native';
import { HandlerSet } from '../../dev/fakes/HandlerSet';

let changeHandlers = new HandlerSet<AppStateStatus>();

/** Makes the Jest preset's AppState active, with no subscribers. */
export function installFakeAppState(): void {
  changeHandlers = new HandlerSet();
  AppState.currentState = 'active';
  AppState.addEventListener = (_eventType, handler) => ({
    remove: changeHandlers.subscribe(handler),
  });
}

export function emitAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  changeHandlers.emit(state);
}
