import type { NavigatorScreenParams } from '@react-navigation/native';

export type MainTabRoutes = {
  Panel: undefined;
  Settings: undefined;
};

/** Every tab of Schedule Detail is given its schedule's id. */
export type DetailTabRoutes = Record<'Delivery' | 'Notes' | 'History', { id: string }>;

export type StackRoutes = {
  Main: NavigatorScreenParams<MainTabRoutes> | undefined;
  Schedule: { id: string };
  Queue: undefined;
};

/** The props of a screen that shows one record, and of each tab of Schedule Detail. */
export interface RecordScreenProps {
  route: { params: { id: string } };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how `useNavigation` gets its types
    interface RootParamList extends StackRoutes {}
  }
}
