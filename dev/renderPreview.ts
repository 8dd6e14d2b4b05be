import '../global.css';
import './preview.css';

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { Runtime } from '../src/createRuntime';
import { createPreviewRuntime } from './createPreviewRuntime';
import { applyFontScale } from './fontScale';

export function renderPreview(createElement: (runtime: Runtime) => ReactElement): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('the page has no element with id "root"');
  }
  const query = new URLSearchParams(location.search);
  applyFontScale(Number(query.get('fontScale') ?? 1));
  createRoot(container).render(createElement(createPreviewRuntime(query)));
}
