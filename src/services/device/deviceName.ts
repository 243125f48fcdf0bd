// Since iOS 16, apps get one of these instead of the name that the user chose.
const GENERIC_DEVICE_NAMES = ['iPad', 'iPhone'];

interface DeviceNames {
  deviceName: string | null;
  modelName: string | null;
}

/** Returns the name that the bridge shows for this device. */
export function getDeviceName({ deviceName, modelName }: DeviceNames): string {
  if (deviceName && !GENERIC_DEVICE_NAMES.includes(deviceName)) return deviceName;
  return modelName || deviceName || 'Cuelight';
}
