export { InboxScreen } from './components/InboxScreen';
export { useNotifications } from './hooks/useNotifications';
export { usePushUpdates } from './hooks/usePushUpdates';
