import { createRoot } from 'react-dom/client';
import App from '../App';
import { createPreviewServices } from './services/createPreviewServices';

async function startPreview() {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no #root element.');
  }
  // A phone has its fonts before the first layout, and the player measures text.
  const fontLoads = Array.from(document.fonts, font => font.load());
  const services = await createPreviewServices(
    new URLSearchParams(location.search),
  );
  await Promise.all(fontLoads);
  createRoot(container).render(<App services={services} />);
}

startPreview().catch((error: Error) => {
  document.body.textContent = error.message;
});
