export { ClaimFormScreen } from './components/ClaimFormScreen';
export { ClaimScreen } from './components/ClaimScreen';
export { ClaimsScreen } from './components/ClaimsScreen';
