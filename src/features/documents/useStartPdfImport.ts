import { useNavigation } from '@react-navigation/native';

/** The import screen opens the picker itself, so that a lock while the picker is open returns to the import. */
export function useStartPdfImport(): (patientId?: string) => void {
  const navigation = useNavigation();
  return (patientId) => navigation.navigate('DocumentImport', { patientId });
}
