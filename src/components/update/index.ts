export { UpdateScreen } from './components/UpdateScreen';
