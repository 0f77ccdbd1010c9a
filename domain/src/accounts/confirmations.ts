import type { Incident } from './incidentRoutes';
import type { Member } from './userRoutes';

/** The question that precedes an admin's action. */
export interface ConfirmationText {
  title: string;
  message: string;
}

export function describeSignOut({ displayName }: Member): ConfirmationText {
  return {
    title: `Sign out ${displayName} everywhere?`,
    message:
      'Use this for a lost phone. They can sign in again, and unsent work stays on their phone.',
  };
}

export function describeInvitationRevocation({ email }: Member): ConfirmationText {
  return { title: 'Revoke this invitation?', message: `The link sent to ${email} stops working.` };
}

export function describeIncidentClosure({ name }: Incident): ConfirmationText {
  return {
    title: `Close ${name}?`,
    message:
      'Assessors can no longer start assessments for it. Work already on their phones is still accepted, and you can reopen it.',
  };
}
