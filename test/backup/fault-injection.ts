import axios from 'axios';

import { getSharedContext } from '@/services/open-context';

import type { TestContext } from '../test-context';

/** An `error` fails one step. A `crash` also fails every later one, as when the app is killed. */
export const FAULT_KINDS = ['error', 'crash'] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  stepIndex: number;
}

function interceptMethods<Port extends object>(port: Port, beforeCall: () => void): Port {
  const entries = Object.entries(port).map(([name, member]) => {
    function callMember(...parameters: unknown[]) {
      beforeCall();
      return member(...parameters);
    }
    return [name, typeof member === 'function' ? callMember : member];
  });
  return Object.fromEntries(entries);
}

/**
 * Starts the app on `phone`, and runs `task` with `fault`. A step is an SQL statement, another call to
 * storage or to the cipher, a request or a response. Resolves with whether `task` reached the step.
 */
export async function runWithFault(
  { ports }: TestContext,
  fault: Fault,
  task: (context: TestContext) => Promise<void>,
) {
  let isArmed = false;
  let stepCount = 0;
  function beginStep() {
    if (!isArmed) return;
    const stepIndex = stepCount++;
    if (stepIndex === fault.stepIndex || (fault.kind === 'crash' && stepIndex > fault.stepIndex)) {
      throw new Error(`Injected ${fault.kind} at step ${stepIndex}.`);
    }
  }
  function interceptMessage<Message>(message: Message): Message {
    beginStep();
    return message;
  }

  const connection = await ports.sqlite.openAppDatabase();
  const context = await getSharedContext({
    ...ports,
    crypto: interceptMethods(ports.crypto, beginStep),
    dataFiles: interceptMethods(ports.dataFiles, beginStep),
    photoFiles: interceptMethods(ports.photoFiles, beginStep),
    preferences: interceptMethods(ports.preferences, beginStep),
    secrets: interceptMethods(ports.secrets, beginStep),
    sqlite: {
      openAppDatabase: async () => interceptMethods(connection, beginStep),
      openMemoryDatabase: async (bytes) =>
        interceptMethods(await ports.sqlite.openMemoryDatabase(bytes), beginStep),
    },
  });

  const requestInterceptorId = axios.interceptors.request.use(interceptMessage);
  const responseInterceptorId = axios.interceptors.response.use(interceptMessage);
  isArmed = true;
  const [{ status }] = await Promise.allSettled([task(context as TestContext)]);
  axios.interceptors.request.eject(requestInterceptorId);
  axios.interceptors.response.eject(responseInterceptorId);
  // SQLite rolls back the open transaction of a killed process.
  await connection.executeSql('ROLLBACK').catch(() => undefined);
  return { isFaultReached: stepCount > fault.stepIndex, hasTaskSucceeded: status === 'fulfilled' };
}
