interface Hsv {
  /** Degrees in [-60, 300), so that the reds are contiguous. */
  hue: number;
  saturation: number;
  value: number;
}

function convertToHsv(color: string): Hsv {
  const packed = parseInt(color.slice(1), 16);
  const [red, green, blue] = [packed >> 16, (packed >> 8) & 255, packed & 255];
  const maximum = Math.max(red, green, blue);
  const angle = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return {
    hue: (((angle * 180) / Math.PI + 420) % 360) - 60,
    saturation: maximum === 0 ? 0 : 1 - Math.min(red, green, blue) / maximum,
    value: maximum / 255
  };
}

const isInRange = (value: number, minimum: number, maximum: number) =>
  value >= minimum && value <= maximum;

/** The classes overlap on purpose: only a colour that nobody would call by that name is rejected. */
const COLOR_CLASSES: Record<string, (color: Hsv) => boolean> = {
  white: ({ saturation, value }) => saturation < 0.38 && value > 0.7,
  gray: ({ saturation }) => saturation < 0.35,
  yellow: ({ hue, saturation, value }) =>
    isInRange(hue, 33, 72) && saturation > 0.18 && value > 0.5,
  olive: ({ hue, saturation }) => isInRange(hue, 38, 130) && saturation > 0.15,
  orange: ({ hue, saturation }) => isInRange(hue, 8, 45) && saturation > 0.35,
  red: ({ hue, saturation }) => hue < 24 && saturation > 0.35,
  pink: ({ hue, value }) => hue < 35 && value > 0.5,
  purple: ({ hue, saturation }) => (hue < -15 || hue > 250) && saturation > 0.1,
  brown: ({ hue, value }) => isInRange(hue, -20, 55) && value < 0.88,
  blue: ({ hue }) => hue > 75
};

/** Whether color (#rrggbb) can be called colorName; true for a name without a class. */
export function matchesColorClass(color: string, colorName: string): boolean {
  return COLOR_CLASSES[colorName]?.(convertToHsv(color)) ?? true;
}
