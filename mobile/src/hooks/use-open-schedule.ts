import { useNavigation } from '@react-navigation/native';

export function useOpenSchedule(): (id: string) => void {
  const navigation = useNavigation();
  return (id) => navigation.navigate('Schedule', { id }, { pop: true });
}
