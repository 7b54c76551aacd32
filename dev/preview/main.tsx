import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createPreviewServices } from './services';

const MAX_PHONE_WIDTH = 500;

// A wide window shows the page again in a phone-sized frame, so that the app measures a phone.
const isWideWindow = window.innerWidth > MAX_PHONE_WIDTH;

createRoot(document.getElementById('root') as HTMLElement).render(
  isWideWindow ? (
    <iframe className="phone" title="Jikapay" src={location.href} />
  ) : (
    <App services={createPreviewServices()} />
  )
);
