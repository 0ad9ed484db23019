export { AnswerPicture } from './ui/AnswerPicture';
export { useAnswerLabels } from './ui/use-answer-labels';
export { TraitValues } from './ui/TraitValues';
