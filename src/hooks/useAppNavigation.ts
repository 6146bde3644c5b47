import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RootStackParams = {
  Tabs: undefined;
  /** `state` is a JSON-encoded `StateOverride`. */
  Visualizer: { visualizerId: string; state?: string };
  PracticeSetup: { topicId?: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}
