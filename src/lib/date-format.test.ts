import { afterEach, expect, test, vi } from 'vitest';

import { formatDate } from './date-format';

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Honolulu', 'UTC', 'Pacific/Kiritimati'])(
  'formats March 1 as March 1 in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(formatDate('2027-03-01', 'weekdayMonthDay')).toBe('Mon, Mar 1');
  },
);
