import type { NavigatorScreenParams } from '@react-navigation/native';

export type MainTabRoutes = {
  Panel: undefined;
  Search: undefined;
  Indicators: undefined;
  Settings: undefined;
};

/** Every tab of Schedule Detail is given its schedule's id. */
export type DetailTabRoutes = Record<'Delivery' | 'Invoices' | 'Attachments' | 'Notes' | 'History', { id: string }>;

export type StackRoutes = {
  Main: NavigatorScreenParams<MainTabRoutes> | undefined;
  Schedule: { id: string };
  Queue: undefined;
  Scanner: undefined;
  Inbox: undefined;
  Order: { id: string };
  Invoice: { id: string };
  /** Takes a photo for the schedule with this id. */
  Camera: { id: string };
  Photo: { path: string; caption: string; byline: string };
  /** The docks and spaces of the location with this id. */
  Bays: { id: string };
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
