export { NewSplitScreen } from './components/NewSplitScreen';
export { OpenRequestsScreen } from './components/OpenRequestsScreen';
export { ReceiveScreen } from './components/ReceiveScreen';
export { SplitScreen } from './components/SplitScreen';
