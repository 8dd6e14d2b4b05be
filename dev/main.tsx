import { App } from '../src/App';
import { renderPreview } from './renderPreview';

renderPreview((runtime) => <App runtime={runtime} />);
