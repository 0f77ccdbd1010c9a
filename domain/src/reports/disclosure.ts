import { OVERSIGHT_ROLES } from '../api/routeDefinition';
import type { Role } from '../enumValues';
import type { FormSectionId } from '../form/formSections';

/** The restricted fields that an exported file holds. */
export interface Disclosure {
  /** Contact and insurance fields. */
  personalData: boolean;
  specialNeeds: boolean;
}

export const NO_DISCLOSURE: Disclosure = { personalData: false, specialNeeds: false };

/** Applies the defaults of `role`. Returns `null` when `request` asks for more than it allows. */
export function resolveDisclosure(role: Role, request: Partial<Disclosure>): Disclosure | null {
  const isOversight = OVERSIGHT_ROLES.includes(role);
  const { personalData = isOversight, specialNeeds = false } = request;
  return isOversight || !(personalData || specialNeeds) ? { personalData, specialNeeds } : null;
}

export function listWithheldSections({ personalData, specialNeeds }: Disclosure): FormSectionId[] {
  if (!personalData) return ['insurance', 'contact', 'specialNeeds'];
  return specialNeeds ? [] : ['specialNeeds'];
}
