import './global.css';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createRuntime } from './src/createRuntime';
import { bundledContent } from './src/data/bundledContent';
import { createCatalog } from './src/data/catalog';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerReminderBackgroundHandler } from './src/services/native/notifeeReminders';

const runtime = createRuntime(createNativeServices(), createCatalog(bundledContent));

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerReminderBackgroundHandler();
