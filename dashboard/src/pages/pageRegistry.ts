import type { IncidentSummary } from '@aftermark/domain';
import type { ComponentType } from 'react';
import type { IconType } from 'react-icons';
import {
  IoCheckmarkDoneCircle,
  IoCheckmarkDoneCircleOutline,
  IoCopy,
  IoCopyOutline,
  IoDocumentText,
  IoDocumentTextOutline,
  IoFileTray,
  IoFileTrayOutline,
  IoGrid,
  IoGridOutline,
  IoImages,
  IoImagesOutline,
  IoList,
  IoListOutline,
  IoMap,
  IoMapOutline,
  IoMedkit,
  IoMedkitOutline,
  IoPeople,
  IoPeopleOutline,
  IoSettings,
  IoSettingsOutline,
} from 'react-icons/io5';

export interface PageDefinition {
  path: string;
  /** Redirects to `path` with the same parameters, so that users' saved links keep working. */
  aliasPath?: string;
  /** `incident` provides `useIncident`; `admin` requires that role. */
  scope: 'incident' | 'record' | 'admin';
  loadComponent: () => Promise<ComponentType>;
  navigationItem?: {
    label: string;
    icon: IconType;
    activeIcon: IconType;
    getCount?: (summary: IncidentSummary) => number;
  };
}

/** The source of the routes and of the sidebar, in the sidebar's order. */
export const PAGES: PageDefinition[] = [
  {
    path: '/',
    scope: 'incident',
    loadComponent: async () => (await import('./overview/OverviewPage')).OverviewPage,
    navigationItem: { label: 'Overview', icon: IoGridOutline, activeIcon: IoGrid },
  },
  {
    path: '/properties',
    aliasPath: '/assessments',
    scope: 'incident',
    loadComponent: async () => (await import('./properties/PropertiesPage')).PropertiesPage,
    navigationItem: { label: 'Properties', icon: IoListOutline, activeIcon: IoList },
  },
  {
    path: '/properties/:id',
    scope: 'record',
    loadComponent: async () => (await import('./properties/PropertyPage')).PropertyPage,
  },
  {
    path: '/properties/visits/:id',
    aliasPath: '/assessments/:id',
    scope: 'record',
    loadComponent: async () => (await import('./properties/VisitPage')).VisitPage,
  },
  {
    path: '/properties/visits/:id/correction',
    scope: 'admin',
    loadComponent: async () => (await import('./desk/CorrectionPage')).CorrectionPage,
  },
  {
    path: '/coverage',
    scope: 'incident',
    loadComponent: async () => (await import('./coverage/CoveragePage')).CoveragePage,
    navigationItem: { label: 'Coverage', icon: IoMapOutline, activeIcon: IoMap },
  },
  {
    path: '/coverage/addresses',
    scope: 'incident',
    loadComponent: async () => (await import('./coverage/AddressesPage')).AddressesPage,
  },
  {
    path: '/desk',
    scope: 'incident',
    loadComponent: async () => (await import('./desk/PaperEntryPage')).PaperEntryPage,
    navigationItem: { label: 'Desk', icon: IoFileTrayOutline, activeIcon: IoFileTray },
  },
  {
    path: '/desk/calls',
    scope: 'incident',
    loadComponent: async () => (await import('./desk/CallsPage')).CallsPage,
  },
  {
    path: '/desk/imports',
    scope: 'incident',
    loadComponent: async () => (await import('./imports/ImportsPage')).ImportsPage,
  },
  {
    path: '/review',
    scope: 'incident',
    loadComponent: async () => (await import('./review/ReviewPage')).ReviewPage,
    navigationItem: {
      label: 'Review',
      icon: IoCheckmarkDoneCircleOutline,
      activeIcon: IoCheckmarkDoneCircle,
      getCount: summary => summary.countByStatus.submitted,
    },
  },
  {
    path: '/duplicates',
    scope: 'incident',
    loadComponent: async () => (await import('./duplicates/DuplicatesPage')).DuplicatesPage,
    navigationItem: {
      label: 'Duplicates',
      icon: IoCopyOutline,
      activeIcon: IoCopy,
      getCount: summary => summary.undecidedPropertyCount,
    },
  },
  {
    path: '/photos',
    scope: 'incident',
    loadComponent: async () => (await import('./photos/PhotosPage')).PhotosPage,
    navigationItem: { label: 'Photos', icon: IoImagesOutline, activeIcon: IoImages },
  },
  {
    path: '/follow-up',
    scope: 'incident',
    loadComponent: async () => (await import('./followUp/FollowUpPage')).FollowUpPage,
    navigationItem: {
      label: 'Follow-up',
      icon: IoMedkitOutline,
      activeIcon: IoMedkit,
      getCount: summary => summary.followUp.special_needs.unresolvedCount,
    },
  },
  {
    path: '/reports',
    scope: 'incident',
    loadComponent: async () => (await import('./reports/ReportsPage')).ReportsPage,
    navigationItem: { label: 'Reports', icon: IoDocumentTextOutline, activeIcon: IoDocumentText },
  },
  {
    path: '/team',
    scope: 'admin',
    loadComponent: async () => (await import('./team/TeamPage')).TeamPage,
    navigationItem: { label: 'Team', icon: IoPeopleOutline, activeIcon: IoPeople },
  },
  {
    path: '/setup',
    scope: 'admin',
    loadComponent: async () => (await import('./setup/SetupPage')).SetupPage,
    navigationItem: { label: 'Setup', icon: IoSettingsOutline, activeIcon: IoSettings },
  },
];
