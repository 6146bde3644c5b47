import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from '@/hooks/useAppNavigation';

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['slopewise://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Practice: 'practice',
          Exams: 'exams',
          Progress: 'progress',
          Settings: 'settings',
        },
      },
      TopicList: 'subject/:subjectId',
      TopicDetail: 'topic/:topicId',
      Visualizer: 'visualizer/:visualizerId',
      PracticeSetup: 'setup',
      Session: 'session/:sessionId/:view?',
      Question: 'question/:questionId',
      Solution: 'solution/:questionId',
      Paper: 'paper/:paperId',
      ReviewList: 'review',
      AboutContent: 'about',
    },
  },
};
