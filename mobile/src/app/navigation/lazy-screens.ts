/* eslint-disable @typescript-eslint/no-require-imports -- a require runs only when its screen first opens */
import type { FunctionComponent } from 'react';

import type { RecordScreenProps } from '@/constants/routes';

/** These bring the camera, the decoder, the pickers and the charts, which start-up should not wait for. */
export const lazyScreens = {
  Search: (): FunctionComponent => require('../screens/search-screen').SearchScreen,
  Indicators: (): FunctionComponent => require('../screens/indicators-screen').IndicatorsScreen,
  Scanner: (): FunctionComponent => require('../screens/scanner-screen').ScannerScreen,
  Camera: (): FunctionComponent<RecordScreenProps> => require('../screens/camera-screen').CameraScreen,
  Photo: (): FunctionComponent => require('../screens/photo-screen').PhotoScreen,
  Attachments: (): FunctionComponent<RecordScreenProps> => require('../detail/attachments-tab').AttachmentsTab,
};
