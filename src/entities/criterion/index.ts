export { AnswerPicture } from './ui/AnswerPicture';
export { useAnswerLabels } from './ui/use-answer-labels';
