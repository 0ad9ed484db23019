const OUTLINE_COLOR = '#5a4126';

/** Shades the lower right of a flat shape and lightens its upper left, like the key light of the renders. */
const VOLUME_FILTER = `<filter id="volume" x="-10%" y="-10%" width="120%" height="120%" color-interpolation-filters="sRGB">
  <feGaussianBlur in="SourceAlpha" stdDeviation="11" result="blurred"/>
  <feOffset in="blurred" dx="-11" dy="-9" result="shifted"/>
  <feFlood flood-color="#4a2c10" flood-opacity="0.4"/>
  <feComposite in2="shifted" operator="out" result="shade"/>
  <feOffset in="blurred" dx="9" dy="9" result="opposite"/>
  <feFlood flood-color="#fffaf0" flood-opacity="0.34"/>
  <feComposite in2="opposite" operator="out" result="light"/>
  <feTurbulence type="fractalNoise" baseFrequency="0.035" numOctaves="4"/>
  <feColorMatrix values="0 0 0 0 0.35 0 0 0 0 0.22 0 0 0 0 0.1 0.22 0 0 0 -0.08" result="mottle"/>
  <feMerge><feMergeNode in="SourceGraphic"/><feMergeNode in="mottle"/><feMergeNode in="light"/><feMergeNode in="shade"/></feMerge>
  <feComposite in2="SourceAlpha" operator="in"/>
</filter>`;

/** A 640 by 440 SVG document on the background of the renders. */
export function drawDocument(...elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="440" stroke-linecap="round" stroke-linejoin="round">
    ${VOLUME_FILTER}<filter id="blur" x="-30%" y="-200%" width="160%" height="500%"><feGaussianBlur stdDeviation="9"/></filter>
    <rect width="640" height="440" fill="#F7F0E3"/>${elements.join('')}</svg>`;
}

export function drawLine(path: string, color = OUTLINE_COLOR, width = 2, opacity = 0.5): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}"/>`;
}

export function drawFill(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;
}

/** A shaded and outlined shape. */
export function drawSolid(path: string, color: string): string {
  return `<path d="${path}" fill="${color}" filter="url(#volume)"/>${drawLine(path, OUTLINE_COLOR, 2, 0.6)}`;
}

export function getEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function drawShadow(x: number, y: number, radius: number): string {
  return `<path d="${getEllipsePath(x, y, radius, 13)}" fill="#4d3c1c" opacity="0.3" filter="url(#blur)"/>`;
}

/** Moves the origin of elements to x and y; rotation is in degrees. */
export function drawGroup(
  [x, y, rotation = 0, scale = 1]: number[],
  ...elements: string[]
): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})">${elements.join('')}</g>`;
}

export function drawRepeated(length: number, drawItem: (index: number) => string): string {
  return Array.from({ length }, (_, index) => drawItem(index)).join('');
}

/** A convex cap seen from slightly below, 200 wide, with the stipe apex at the origin. */
export function drawCap(color: string): string {
  const drawGill = (index: number) =>
    drawLine(
      `M0 -2L${96 * Math.cos(index * 0.157)} ${2 + 15 * Math.sin(index * 0.157)}`,
      OUTLINE_COLOR,
      1,
      0.4
    );
  return (
    drawSolid('M-100 2C-102-48-52-72 0-72S102-48 100 2Z', color) +
    drawFill(getEllipsePath(0, 2, 99, 17), '#e6d8ba') +
    drawRepeated(40, drawGill) +
    drawLine(getEllipsePath(0, 2, 99, 17))
  );
}
