import type { DeviceLocale } from '@/lib/locale';

export interface Device {
  createId(): string;
  getNowMs(): number;
  /** The IANA zone that the phone is in now. */
  getTimeZone(): string;
  getLocale(): DeviceLocale;
}
