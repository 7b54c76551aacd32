export { useNotifications } from './hooks/useNotifications';
export { usePushUpdates } from './hooks/usePushUpdates';
