import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Practice: undefined;
  Exams: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TopicList: { subjectId: string };
  /** Has no parameters while it is preloaded. */
  TopicDetail: { topicId: string } | undefined;
  /** `state` is a JSON-encoded `StateOverride`. */
  Visualizer: { visualizerId: string; state?: string };
  /** `questionIds` is a comma-separated set to draw from, instead of topics. */
  PracticeSetup: { topicId?: string; questionIds?: string } | undefined;
  Session: { sessionId: string; view?: 'summary' };
  Question: { questionId: string };
  /** `sessionId` is set when the solution is opened in the middle of a practice session. */
  Solution: { questionId: string; attemptId?: string; sessionId?: string };
  Paper: { paperId: string };
  ReviewList: undefined;
  AboutContent: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}
