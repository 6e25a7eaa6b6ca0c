// Stands in for global.css as Metro compiles it. NativeWind leaves class names alone in tests unless this is imported.
import 'react-native-css-interop/dist/runtime/components';

import { StyleSheet } from 'nativewind';
import { Platform } from 'react-native';

StyleSheet.registerCompiled(JSON.parse(process.env[`STYLES_${Platform.OS}`]!));
