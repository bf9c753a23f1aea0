import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createServices } from './src/platform/createServices';

// Outside the component, because Android remounts the root when it recreates the activity.
const services = createServices();

registerRootComponent(() => createElement(App, { services }));
