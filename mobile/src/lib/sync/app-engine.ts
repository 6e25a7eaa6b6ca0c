import { randomUUID } from 'expo-crypto';

import { axiosTransport } from '../http/axios-transport';
import { openWebSocket } from '../live/web-socket';
import { devicePhotos } from '../photos/device-photos';
import { defaultServer } from '../session/default-server';
import { deviceStorage } from '../storage/device-storage';
import { deviceVault } from '../storage/device-vault';
import { SyncEngine } from './engine';
import { systemTime } from './system-time';

export const engine = new SyncEngine(
  {
    storage: deviceStorage,
    vault: deviceVault,
    files: devicePhotos,
    transport: axiosTransport,
    openSocket: openWebSocket,
    time: systemTime,
    newKey: randomUUID,
  },
  defaultServer(),
);
