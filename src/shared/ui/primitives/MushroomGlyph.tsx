import Svg, { Path } from 'react-native-svg';

/** A bolete on Lucide's 24-unit grid. */
export function MushroomGlyph({ size = 24, color }: { size?: number; color?: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path
        d="M2.5 11.5C2.5 6.5 6.8 3 12 3s9.5 3.5 9.5 8.5c0 1-.8 1.5-1.8 1.5H4.3c-1 0-1.8-.5-1.8-1.5ZM9.5 13c0 2-1.3 3.7-1.3 5.5C8.2 20.3 9.8 21 12 21s3.8-.7 3.8-2.5c0-1.8-1.3-3.5-1.3-5.5"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
