export * from './model';
export { quizSlice, selectRound, showNextQuestion, type QuizRound } from './state/quiz-slice';
export { useRoundSaving } from './state/use-round-saving';
export { useStartRound } from './state/use-start-round';
export { LevelCard } from './ui/LevelCard';
export { QuizChoices } from './ui/QuizChoices';
export { QuizClue } from './ui/QuizClue';
export { QuizFeedback } from './ui/QuizFeedback';
export { RoundProgress } from './ui/RoundProgress';
