export { AppIntroduction } from './ui/AppIntroduction';
