import { defineMessages } from '../define-messages';

export const quiz = defineMessages({
  en: {
    introduction: '{{total}} questions a round. Get {{score}} right to open the next level.',
    level: 'Level {{level}}',
    levels: {
      level1: { title: 'First basket', description: 'Common species that look nothing alike.' },
      level2: {
        title: 'Risky neighbours',
        description: 'Common species and their toxic look-alikes.'
      },
      level3: { title: 'Turn it over', description: 'Undersides and cut flesh join in.' },
      level4: { title: 'Close relatives', description: 'Similar species, from one detail.' },
      level5: { title: 'A trained eye', description: 'The closest look-alikes, rare ones too.' }
    },
    play: 'Play',
    locked: 'Needs {{score}}/{{total}} at level {{level}}',
    bestScore: 'Best: {{score}}/{{total}}',
    progress: 'Question {{number}} of {{total}}',
    views: {
      habit: 'Illustration: the whole mushroom',
      section: 'Illustration: cut in half',
      pores: 'Illustration: the pores, close up',
      underside: 'Illustration: seen from below'
    },
    labelledValue: '{{label}}: {{value}}',
    pictureQuestion: 'Which species is this?',
    detailQuestion: 'Which species fits this detail?',
    rightAnswer: 'The right answer',
    wrongAnswer: 'Your answer, which is wrong',
    right: 'Right!',
    wrong: 'Not quite. The clue: {{criterion}}.',
    dangerousMistake: 'A dangerous mix-up. The clue: {{criterion}}.',
    next: 'Next',
    showScore: 'See my score',
    leaveTitle: 'Leave this round?',
    leaveMessage: 'Its answers will not count. Your best scores stay.',
    leave: 'Leave the round',
    score: '{{score}} out of {{total}}',
    passed: 'Well done: level {{level}} is open.',
    passedLastLevel: 'Well done: that was the hardest level.',
    notPassed: 'It takes {{score}} to pass. The species you missed will come back more often.',
    playAgain: 'Play again',
    missed: 'To look at again',
    recognised: 'Recognised'
  },
  fr: {
    introduction:
      '{{total}} questions par partie. Il faut {{score}} bonnes réponses pour ouvrir le niveau suivant.',
    level: 'Niveau {{level}}',
    levels: {
      level1: { title: 'Premier panier', description: 'Des espèces communes, bien différentes.' },
      level2: {
        title: 'Voisins à risque',
        description: 'Les plus communes et leurs sosies toxiques.'
      },
      level3: { title: 'Retournez-le', description: 'Le dessous et la chair coupée s’en mêlent.' },
      level4: {
        title: 'Proches parents',
        description: 'Des espèces voisines, sur un seul détail.'
      },
      level5: { title: 'L’œil exercé', description: 'Les sosies les plus proches, même rares.' }
    },
    play: 'Jouer',
    locked: '{{score}}/{{total}} requis au niveau {{level}}',
    bestScore: 'Record : {{score}}/{{total}}',
    progress: 'Question {{number}} sur {{total}}',
    views: {
      habit: 'Illustration : le champignon entier',
      section: 'Illustration : coupé en deux',
      pores: 'Illustration : les pores, de près',
      underside: 'Illustration : vu de dessous'
    },
    labelledValue: '{{label}} : {{value}}',
    pictureQuestion: 'Quelle est cette espèce ?',
    detailQuestion: 'À quelle espèce correspond ce détail ?',
    rightAnswer: 'La bonne réponse',
    wrongAnswer: 'Votre réponse, qui est fausse',
    right: 'Bonne réponse !',
    wrong: 'Raté. L’indice : {{criterion}}.',
    dangerousMistake: 'Confusion dangereuse. L’indice : {{criterion}}.',
    next: 'Suivant',
    showScore: 'Voir mon score',
    leaveTitle: 'Quitter cette partie ?',
    leaveMessage: 'Vos réponses ne compteront pas. Vos records sont conservés.',
    leave: 'Quitter la partie',
    score: '{{score}} sur {{total}}',
    passed: 'Bravo : le niveau {{level}} est ouvert.',
    passedLastLevel: 'Bravo : c’était le niveau le plus difficile.',
    notPassed:
      'Il faut {{score}} bonnes réponses pour réussir. Les espèces manquées reviendront plus souvent.',
    playAgain: 'Rejouer',
    missed: 'À revoir',
    recognised: 'Reconnues'
  }
});
