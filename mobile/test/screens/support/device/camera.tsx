import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { JPEG, putInCache } from './files';
import { Permission } from './permission';

export const cameraPermission = new Permission();

export const cameraManager = {
  getCameraPermissionsAsync: cameraPermission.get,
  requestCameraPermissionsAsync: cameraPermission.request,
};

export const takePicture = jest.fn(async () => ({
  uri: putInCache(JPEG, 'jpg'),
  width: 32,
  height: 24,
  format: 'jpg',
}));

/** The native view under expo-camera's own `CameraView`. */
export function NativeCameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePicture }));
  return <View {...props} />;
}
