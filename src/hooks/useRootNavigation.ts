import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParamList } from '../types/navigation';

type RootNavigation = NativeStackNavigationProp<RootParamList>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
