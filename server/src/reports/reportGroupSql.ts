import { getPerilInsuranceField, SBA_LOSS_PERCENT, type Incident } from '@aftermark/domain';
import { FLAG_CONDITIONS } from '../assessments/assessmentFilterSql';
import { toColumnName } from '../database/columnNames';

export function getInsuranceColumn({ hazardType }: Incident): string {
  return toColumnName(getPerilInsuranceField(hazardType));
}

/** Selects the `ReportGroup` rows of the incident whose id is `$1`. */
export function buildGroupSelect(incident: Incident): string {
  return `SELECT groups.*, municipalities.name AS "municipalityName"
    FROM (
      SELECT municipality_id AS "municipalityId", structure_type AS "structureType", designation,
        dwelling_type AS "dwellingType", owner_occupied AS "ownerOccupied",
        primary_residence AS "primaryResidence",
        public_assistance_category AS "publicAssistanceCategory", status,
        ${getInsuranceColumn(incident)} AS insurance,
        coalesce(damage_percent, 100 * estimated_loss / nullif(structure_value, 0), 0)
          >= ${SBA_LOSS_PERCENT} AS "hasSbaLoss",
        is_counted AS "isCounted", ${FLAG_CONDITIONS.excluded} AS "isExcluded",
        count(*) AS "recordCount",
        sum(coalesce(dwelling_unit_count, 1)) AS "dwellingUnitCount",
        coalesce(sum(estimated_loss), 0) AS "estimatedLoss",
        count(*) FILTER (WHERE ${FLAG_CONDITIONS.no_value}) AS "noValueCount",
        count(*) FILTER (WHERE ${FLAG_CONDITIONS.address_to_verify}) AS "addressToVerifyCount",
        sum((SELECT count(*) FROM photos WHERE assessment_id = assessments.id AND remote_key IS NULL))
          AS "outstandingPhotoCount"
      FROM assessments WHERE incident_id = $1 AND status <> 'draft'
      GROUP BY municipality_id, structure_type, designation, dwelling_type, owner_occupied,
        primary_residence, public_assistance_category, status, insurance, "hasSbaLoss", is_counted,
        "isExcluded"
    ) AS groups JOIN municipalities ON municipalities.id = groups."municipalityId"`;
}
