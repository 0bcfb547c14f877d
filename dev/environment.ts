import type { Ports } from '@/ports';

import { DATA_SET_SIZES, type DataSetName } from './sample-data/generation';

export const DEV_SERVER_PORT = 8787;

export interface Environment {
  ports: Ports;
  dataSetName: DataSetName | 'fresh';
}

export function parseDataSetName(text: string | undefined): Environment['dataSetName'] {
  return text !== undefined && text in DATA_SET_SIZES ? (text as DataSetName) : 'fresh';
}
