import './preview.css';

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { Runtime } from '../src/createRuntime';
import { createPreviewRuntime } from './createPreviewRuntime';
import { applyFontScale } from './fontScale';

/** On a phone, a tap on a button moves no focus, and so leaves the keyboard open. */
function preventButtonFocus(event: MouseEvent): void {
  if (event.target instanceof Element && event.target.closest('button, [role="tab"]') !== null) {
    event.preventDefault();
  }
}

export function renderPreview(createElement: (runtime: Runtime) => ReactElement): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('the page has no element with id "root"');
  }
  document.addEventListener('mousedown', preventButtonFocus);
  const query = new URLSearchParams(location.search);
  applyFontScale(Number(query.get('fontScale') ?? 1));
  createRoot(container).render(createElement(createPreviewRuntime(query)));
}
