// Each export is one i18next namespace, under its export name.
export { about } from './about';
export { common } from './common';
export { identify } from './identify';
export { quiz } from './quiz';
export { safety } from './safety';
export { settings } from './settings';
export { species } from './species';
export { comparison } from './comparison';
export { encyclopedia } from './encyclopedia';
export { sheet } from './sheet';
export { records } from './records';
export { navigate } from './navigate';
export { places } from './places';
export { downloads } from './downloads';
export { map } from './map';
export { forest } from './forest';
export { gpx } from './gpx';
