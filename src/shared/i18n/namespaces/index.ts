// Each export is one i18next namespace, under its export name.
export { about } from './about';
export { common } from './common';
export { identify } from './identify';
export { safety } from './safety';
export { species } from './species';
export { comparison } from './comparison';
export { encyclopedia } from './encyclopedia';
export { sheet } from './sheet';
export { records } from './records';
