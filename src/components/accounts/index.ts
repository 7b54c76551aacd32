export { AccountsScreen } from './components/AccountsScreen';
export { LinkAccountScreen } from './components/LinkAccountScreen';
export { LinkResultScreen } from './components/LinkResultScreen';
