import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { phonePorts } from '@/adapters';
import { AppRoot } from '@/AppRoot';

registerRootComponent(() => createElement(AppRoot, { ports: phonePorts }));
