export { EmergencyCallButton, PoisonCentreList } from './ui/call-controls';
