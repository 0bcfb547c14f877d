import Constants from 'expo-constants';

import { phonePorts } from '@/adapters';

import { DEV_SERVER_PORT, type Environment, parseDataSetName } from './environment';
import { createInstantBilling } from './stand-ins/billing';

/** The phone's own adapters, with instant billing and the server that runs beside Metro. */
export async function loadEnvironment(): Promise<Environment> {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return {
    dataSetName: parseDataSetName(process.env.EXPO_PUBLIC_DATA_SET),
    ports: {
      ...phonePorts,
      billing: createInstantBilling(phonePorts.preferences),
      serverUrl: `http://${hostname}:${DEV_SERVER_PORT}`,
    },
  };
}
