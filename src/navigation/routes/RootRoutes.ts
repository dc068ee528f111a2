import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AgendaRoutes } from './AgendaRoutes';
import type { BackupRoutes } from './BackupRoutes';
import type { CalendarRoutes } from './CalendarRoutes';
import type { DocumentRoutes } from './DocumentRoutes';
import type { FeeRoutes } from './FeeRoutes';
import type { PatientImportRoutes } from './PatientImportRoutes';
import type { PatientRoutes } from './PatientRoutes';
import type { ProgressRoutes } from './ProgressRoutes';
import type { RecordRoutes } from './RecordRoutes';
import type { ReportRoutes } from './ReportRoutes';
import type { SessionRoutes } from './SessionRoutes';

export type TabRoutes = {
  Patients: undefined;
  Sessions: undefined;
  Documents: undefined;
  Settings: undefined;
};

export type SettingsRoutes = { About: undefined };

/** Parameters hold ids. A screen reads its data from the database, so it never shows a stale copy. */
export type FeatureRoutes = AgendaRoutes &
  BackupRoutes &
  CalendarRoutes &
  DocumentRoutes &
  FeeRoutes &
  PatientImportRoutes &
  PatientRoutes &
  ProgressRoutes &
  RecordRoutes &
  ReportRoutes &
  SessionRoutes &
  SettingsRoutes;

export type RootRoutes = FeatureRoutes & { Tabs: NavigatorScreenParams<TabRoutes> };

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type ScreenMap<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: {
    component: ComponentType<ScreenProps<Name>>;
    /** A form or multi-step flow. Unlocking returns to it instead of the Patients tab. */
    isFlow?: boolean;
  };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merging this interface types useNavigation.
    interface RootParamList extends RootRoutes {}
  }
}
