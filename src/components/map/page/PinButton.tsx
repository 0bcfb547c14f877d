import type { ReactNode } from 'react';

import type { Pin } from '@/lib/map/pins';
import { joinParts } from '@/lib/text';
import { VENUE_STATUS_LABELS } from '@/lib/venue';

import { PinGlyph } from '../PinGlyph';

interface PinButtonProps {
  pin: Pin;
  onPress: (pin: Pin) => void;
  children?: ReactNode;
}

export function PinButton({ pin, onPress, children }: PinButtonProps) {
  const label = joinParts(
    [pin.name, VENUE_STATUS_LABELS[pin.status], pin.isApproximate && 'approximate'],
    ', ',
  );
  return (
    <button type="button" className="map-button" aria-label={label} onClick={() => onPress(pin)}>
      <PinGlyph status={pin.status} isApproximate={pin.isApproximate} />
      {children}
    </button>
  );
}
