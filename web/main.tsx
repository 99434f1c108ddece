import { createRoot } from 'react-dom/client';
import { App } from '../src/core/App';

createRoot(document.getElementById('root')!).render(<App />);
