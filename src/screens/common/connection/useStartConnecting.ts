import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../../../runtime/useRuntime';
import { selectAvailability } from '../../../state/connectionSlice';
import { selectLastDevice } from '../../../state/devicesSlice';
import { useAppSelector } from '../../../state/hooks';

/** The Connect action. A known device skips Device Scan, and the first use asks for the permission at once. */
export function useStartConnecting(): () => void {
  const navigation = useNavigation();
  const { connection } = useRuntime();
  const lastDevice = useAppSelector(selectLastDevice);
  const availability = useAppSelector(selectAvailability);

  return () => {
    if (lastDevice) connection.connect(lastDevice);
    else navigation.navigate('DeviceScan');
    if (availability === 'permissionUndetermined') void connection.availabilityMonitor.requestPermission();
  };
}
