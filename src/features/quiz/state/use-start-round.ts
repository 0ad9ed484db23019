import { useNavigation } from '@react-navigation/native';

import { countOpenMisses, useListQuizResultsQuery } from '@/entities/quiz-result';
import { useAppDispatch, useDependencies } from '@/shared/store';

import { drawQuestions, type QuizLevel } from '../model';
import { startRound } from './quiz-slice';

export function useStartRound(): (level: QuizLevel) => void {
  const { catalog, services } = useDependencies();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { data: results = [] } = useListQuizResultsQuery();
  return (level) => {
    const questions = drawQuestions(
      catalog.quizItems,
      level,
      countOpenMisses(results),
      Math.random
    );
    dispatch(startRound({ id: services.createId(), level, questions }));
    navigation.navigate('QuizRound');
  };
}
