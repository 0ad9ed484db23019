export { linkCurrentPosition } from './state/link-current-position';
export { PositionConsent } from './ui/PositionConsent';
export { SessionPositionSection } from './ui/SessionPositionSection';
