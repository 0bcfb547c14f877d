import type { ReactNode } from 'react';

import { getDateInTimeZone } from '@/lib/calendar-date';
import { createFormatter } from '@/lib/formatter';
import type { Device } from '@/ports/device';
import { useDeviceValue } from '@/state/clock';
import { DisplayContext, useSetting } from '@/state/settings';

function readRegion(device: Device) {
  const timeZone = device.getTimeZone();
  return { locale: device.getLocale(), timeZone, today: getDateInTimeZone(device.getNowMs(), timeZone) };
}

interface DisplayProviderProps {
  children: ReactNode;
}

/** Shares one formatter, because creating its `Intl` formats is slow. */
export function DisplayProvider({ children }: DisplayProviderProps) {
  const { locale, timeZone, today } = useDeviceValue(readRegion);
  const formatter = createFormatter({
    ...locale,
    currencyCode: useSetting('currencyCode'),
    distanceUnit: useSetting('distanceUnit'),
    temperatureUnit: useSetting('temperatureUnit'),
    isPrivacyModeOn: useSetting('isPrivacyModeOn'),
    deviceTimeZone: timeZone,
  });
  return <DisplayContext value={{ formatter, locale, today }}>{children}</DisplayContext>;
}
