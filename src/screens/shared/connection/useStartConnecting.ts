import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../../../runtime/useRuntime';
import { selectLastDevice } from '../../../state/devicesSlice';
import { useAppSelector } from '../../../state/hooks';

/** The Connect action: a known device skips Device Scan. */
export function useStartConnecting(): () => void {
  const navigation = useNavigation();
  const { connection } = useRuntime();
  const lastDevice = useAppSelector(selectLastDevice);
  return () => (lastDevice ? connection.connect(lastDevice) : navigation.navigate('DeviceScan'));
}
