import NativePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePicker, InlinePickerProps, PickerRequest } from '@/ports/date-time-picker';

import { device } from './device';

// The native picker exchanges instants. Fixing both sides to one zone makes an instant a plain carrier
// of the digits, unaffected by daylight saving or by the zone offset that Hermes caches.
const CARRIER_TIME_ZONE = 'UTC';

function encodeValue({ mode, value }: PickerRequest): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2020-01-15T${value}:00Z`);
}

function decodeValue(mode: PickerRequest['mode'], instant: Date): string {
  return mode === 'date' ? instant.toISOString().slice(0, 10) : instant.toISOString().slice(11, 16);
}

function InlinePicker({ mode, value, accentColor, onChange }: InlinePickerProps) {
  return (
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={encodeValue({ mode, value })}
      timeZoneName={CARRIER_TIME_ZONE}
      themeVariant="dark"
      accentColor={accentColor}
      onValueChange={(_, instant) => onChange(decodeValue(mode, instant))}
    />
  );
}

function openDialog(request: PickerRequest): Promise<string | null> {
  const { uses24HourClock, firstWeekday } = device.getLocale();
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: request.mode,
      value: encodeValue(request),
      timeZoneName: CARRIER_TIME_ZONE,
      is24Hour: uses24HourClock,
      firstDayOfWeek: firstWeekday as AndroidNativeProps['firstDayOfWeek'],
      onValueChange: (_, instant) => resolve(decodeValue(request.mode, instant)),
      neutralButton: request.isClearable ? { label: 'Clear' } : undefined,
      onNeutralButtonPress: () => resolve(''),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', InlinePicker };
