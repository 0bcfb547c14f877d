import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { phonePorts } from '@/adapters';
import { AppRoot } from '@/AppRoot';
import { defineBackupTask } from '@/services/backup/backup-job';

defineBackupTask(phonePorts);
registerRootComponent(() => createElement(AppRoot, { ports: phonePorts }));
