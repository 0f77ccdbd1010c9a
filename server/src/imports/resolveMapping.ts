import {
  BLANK_OPTION,
  hasValueMapping,
  IMPORT_TARGET_DEFINITIONS,
  IMPORT_TARGETS,
  proposeOption,
  SKIP_ROW_OPTION,
  type ImportMapping,
  type ImportTarget,
  type Municipality,
  type MunicipalityResolver,
  type TargetMapping,
} from '@aftermark/domain';
import { toCellText } from '../addresses/import/cellText';
import { createFieldError } from '../http/httpError';
import {
  findExportIndexes,
  mapExportColumns,
  proposeColumns,
  type ExportIndexes,
} from './proposeColumns';
import type { Sheet, SheetRow } from './readSheet';

export interface Jurisdiction {
  municipalities: Municipality[];
  resolveMunicipality: MunicipalityResolver;
}

/** Where a target's values come from: a column, or one value for all rows. */
export interface TargetSource {
  column: string | null;
  value: string | null;
  readText(row: SheetRow): string;
  /** For a target with a value mapping. `null` for a text that has no option. */
  findOption(text: string): string | null;
}

export interface ResolvedMapping {
  sources: Map<ImportTarget, TargetSource>;
  /** The entries of `sources` whose target has a value mapping. */
  choiceSources: [ImportTarget, TargetSource][];
  /** `null` unless the file is one of the product's exports. */
  exportIndexes: ExportIndexes | null;
}

/** An export may name a municipality that has since been deactivated. */
function proposeMunicipality(
  text: string,
  { municipalities, resolveMunicipality }: Jurisdiction,
): string | null {
  const name = toCellText(text);
  if (name === '') return BLANK_OPTION;
  const matches = municipalities.filter(entry => entry.name === text || entry.id === text);
  // `placeRows` tells municipalities of one name apart.
  if (matches.length > 1) return BLANK_OPTION;
  return matches[0]?.id ?? resolveMunicipality(name);
}

function createOptionFinder(
  target: ImportTarget,
  { values = {} }: TargetMapping,
  jurisdiction: Jurisdiction,
): TargetSource['findOption'] {
  const isMunicipality = target === 'municipality';
  const options = isMunicipality
    ? jurisdiction.municipalities.map(({ id }) => id)
    : Object.keys(IMPORT_TARGET_DEFINITIONS[target].options ?? {});
  for (const option of Object.values(values)) {
    if (!hasValueMapping(target) || ![...options, SKIP_ROW_OPTION, BLANK_OPTION].includes(option))
      throw createFieldError('mapping', `"${option}" is not an option of ${target}.`);
  }
  const optionsByText = new Map<string, string | null>(Object.entries(values));
  return text => {
    if (!optionsByText.has(text)) {
      optionsByText.set(
        text,
        isMunicipality ? proposeMunicipality(text, jurisdiction) : proposeOption(target, text),
      );
    }
    return optionsByText.get(text) ?? null;
  };
}

/** Applies the admin's `mapping` over the proposed columns and options. */
export function resolveMapping(
  sheet: Sheet,
  mapping: ImportMapping,
  jurisdiction: Jurisdiction,
): ResolvedMapping {
  const { headers } = sheet;
  const exportIndexes = findExportIndexes(headers);
  const proposedIndexes = exportIndexes ? mapExportColumns(exportIndexes) : proposeColumns(sheet);
  // A full address would take precedence over the street column that the admin chose.
  if (mapping.streetName?.column || mapping.fullStreetName?.column)
    delete proposedIndexes.fullAddress;

  const sources = new Map<ImportTarget, TargetSource>();
  for (const target of IMPORT_TARGETS) {
    const targetMapping = mapping[target] ?? {};
    const { value, column = headers[proposedIndexes[target] ?? -1] } = targetMapping;
    const findOption = createOptionFinder(target, targetMapping, jurisdiction);
    if (value !== undefined) {
      if (value) sources.set(target, { column: null, value, readText: () => value, findOption });
    } else if (column) {
      const index = headers.indexOf(column);
      if (index < 0) throw createFieldError('mapping', `The file has no column "${column}".`);
      const readText = (row: SheetRow): string => row.cells[index] ?? '';
      sources.set(target, { column, value: null, readText, findOption });
    }
  }
  const choiceSources = [...sources].filter(([target]) => hasValueMapping(target));
  return { sources, choiceSources, exportIndexes };
}

/** The targets whose value in `row` is mapped to skipping it. */
export function listSkippingTargets(
  row: SheetRow,
  { choiceSources }: ResolvedMapping,
): ImportTarget[] {
  return choiceSources
    .filter(([, { readText, findOption }]) => findOption(readText(row)) === SKIP_ROW_OPTION)
    .map(([target]) => target);
}
