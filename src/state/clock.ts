import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/lib/calendar-date';
import type { Device } from '@/ports/device';

import { useServiceContext } from './service-context';

/** Returns `readValue(device)`, read again every minute and on foreground. `readValue` must be stable. */
export function useDeviceValue<Value>(readValue: (device: Device) => Value): Value {
  const { device } = useServiceContext().ports;
  const [value, setValue] = useState(() => readValue(device));

  useEffect(() => {
    function refreshValue() {
      const nextValue = readValue(device);
      setValue((current) => (JSON.stringify(current) === JSON.stringify(nextValue) ? current : nextValue));
    }
    const timer = setInterval(refreshValue, MINUTE_MS);
    const subscription = AppState.addEventListener('change', refreshValue);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [device, readValue]);

  return value;
}

function readNowMs(device: Device): number {
  return device.getNowMs();
}

/** The current instant, at most a minute old. */
export function useNowMs(): number {
  return useDeviceValue(readNowMs);
}
