export { AllCriteriaScreen } from './ui/AllCriteriaScreen';
