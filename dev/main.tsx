import '../global.css';
import './preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createPreviewRuntime } from './createPreviewRuntime';
import { applyFontScale } from './fontScale';

const query = new URLSearchParams(location.search);
applyFontScale(Number(query.get('fontScale') ?? 1));

const container = document.getElementById('root');
if (container === null) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(container).render(<App runtime={createPreviewRuntime(query)} />);
