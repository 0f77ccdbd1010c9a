// A declaration request turns on primary homes, so no headline adds them to other properties.
import { z } from 'zod';
import { sumNumbers } from '../arithmetic';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { DESIGNATIONS, type Designation } from '../enumValues';

export const DAMAGE_GROUPS = [
  'homes',
  'businesses',
  'publicSites',
  'nonPrimaryHomes',
  'outbuildings',
  'farms',
] as const;
export type DamageGroup = (typeof DAMAGE_GROUPS)[number];

export const DAMAGE_GROUP_LABELS: Record<DamageGroup, string> = {
  homes: 'Homes',
  businesses: 'Businesses',
  publicSites: 'Public sites',
  nonPrimaryHomes: 'Non-primary homes',
  outbuildings: 'Outbuildings',
  farms: 'Agricultural',
};

/** Both groups of homes are in dwelling units, and the others in properties. */
export const damageGroupCountsSchema = z.record(
  z.enum(DAMAGE_GROUPS),
  z.record(z.enum(DESIGNATIONS), z.int()),
);
export type DamageGroupCounts = z.output<typeof damageGroupCountsSchema>;

export function getDamageGroup({
  structureType,
  dwellingType,
  primaryResidence,
}: Pick<AssessmentFields, 'structureType' | 'dwellingType' | 'primaryResidence'>): DamageGroup {
  if (structureType === 'business') return 'businesses';
  if (structureType === 'public_infrastructure') return 'publicSites';
  if (structureType === 'agricultural') return 'farms';
  if (dwellingType === 'outbuilding') return 'outbuildings';
  return primaryResidence === false ? 'nonPrimaryHomes' : 'homes';
}

export function isHomeGroup(damageGroup: DamageGroup): boolean {
  return damageGroup === 'homes' || damageGroup === 'nonPrimaryHomes';
}

export function sumDesignations(counts: Record<Designation, number>): number {
  return sumNumbers(DESIGNATIONS.map(designation => counts[designation]));
}
