import type { Role } from '@aftermark/domain';

export const TEST_PASSWORD = 'mill-river-flood';

export interface TestLogin {
  email: string;
  displayName: string;
  role: Role;
}

export const TEST_LOGINS: TestLogin[] = [
  { email: 'assessor@alder.example', displayName: 'Dana Whitfield', role: 'assessor' },
  { email: 'assessor2@alder.example', displayName: 'Luis Peña', role: 'assessor' },
  { email: 'assessor3@alder.example', displayName: 'Mai Nguyễn', role: 'assessor' },
  { email: 'assessor4@alder.example', displayName: 'Owen Brandt', role: 'assessor' },
  { email: 'reviewer@alder.example', displayName: 'Priya Raman', role: 'reviewer' },
  { email: 'admin@alder.example', displayName: 'Grace Okafor', role: 'admin' },
];
