import type { Pin } from '@/lib/map/pins';
import { colors } from '@/theme';
import { mapColors, markerShadow } from '@/theme/map';

import { PinButton } from './PinButton';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';

/** More names would not fit around a circle on a screen that is 320 points wide. */
export const MAX_FAN_PIN_COUNT = 6;

const FAN_RADIUS_PIXELS = 86;
const NAME_MARGIN_PIXELS = 56;
/** Raises each pin, so that the pin and its name together are centered on the circle. */
const PIN_OFFSET_PIXELS = 12;

interface PinFanProps {
  pins: Pin[];
  onPressPin: (pin: Pin) => void;
  onClose: () => void;
}

function getPinTransform(index: number, pinCount: number): string {
  const angle = (2 * Math.PI * (index + 0.5)) / pinCount;
  const x = -Math.sin(angle) * FAN_RADIUS_PIXELS;
  const y = Math.cos(angle) * FAN_RADIUS_PIXELS - PIN_OFFSET_PIXELS;
  return `translate(${x}px, ${y}px)`;
}

/** Spreads the pins of one point on a circle around it, each with its name. */
export function PinFan({ pins, onPressPin, onClose }: PinFanProps) {
  const diameter = 2 * (FAN_RADIUS_PIXELS + NAME_MARGIN_PIXELS);
  const fanStyle = {
    width: diameter,
    height: diameter,
    background: mapColors.fanBackground,
    borderColor: colors.borderDefault,
    boxShadow: markerShadow,
  };
  return (
    <div className="map-fan" style={fanStyle}>
      {pins.map((pin, index) => (
        <div key={pin.id} style={{ transform: getPinTransform(index, pins.length) }}>
          <PinButton pin={pin} onPress={onPressPin}>
            <span className="map-fan-name">
              <Text variant="badge" numberOfLines={2} style={{ textAlign: 'center' }}>
                {pin.name}
              </Text>
            </span>
          </PinButton>
        </div>
      ))}
      <IconButton icon="x" label="Close these venues" onPress={onClose} />
    </div>
  );
}
