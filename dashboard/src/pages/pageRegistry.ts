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
  IoGrid,
  IoGridOutline,
  IoList,
  IoListOutline,
  IoMedkit,
  IoMedkitOutline,
  IoPeople,
  IoPeopleOutline,
  IoSettings,
  IoSettingsOutline,
} from 'react-icons/io5';

export interface PageDefinition {
  path: string;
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
    path: '/assessments',
    scope: 'incident',
    loadComponent: async () => (await import('./assessments/AssessmentsPage')).AssessmentsPage,
    navigationItem: { label: 'Assessments', icon: IoListOutline, activeIcon: IoList },
  },
  {
    path: '/assessments/:id',
    scope: 'record',
    loadComponent: async () => (await import('./assessments/AssessmentPage')).AssessmentPage,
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
      getCount: summary => summary.likelyDuplicateCount,
    },
  },
  {
    path: '/follow-up',
    scope: 'incident',
    loadComponent: async () => (await import('./followUp/FollowUpPage')).FollowUpPage,
    navigationItem: {
      label: 'Follow-up',
      icon: IoMedkitOutline,
      activeIcon: IoMedkit,
      getCount: summary => summary.specialNeedsCount,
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
