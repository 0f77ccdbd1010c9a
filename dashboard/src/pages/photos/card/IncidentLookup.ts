import type { AftermarkClient } from '@aftermark/api-client';
import {
  LIMITS,
  splitIntoChunks,
  toTeamAssessment,
  type AddressPoint,
  type Attachment,
  type Position,
  type TeamAssessment,
} from '@aftermark/domain';
import pLimit from 'p-limit';

/** Photos within a cell of about 20 m share one address lookup. */
const CELLS_PER_DEGREE = 5_000;
const MAX_CONCURRENT_LOOKUPS = 6;

/** What the server knows that a card is matched against. Each load fetches only what is new. */
export class IncidentLookup {
  readonly visitsById = new Map<string, TeamAssessment>();
  readonly pointsById = new Map<string, AddressPoint>();
  readonly #loadedCells = new Set<string>();
  readonly #client: AftermarkClient;
  readonly #incidentId: string;
  #cursor: string | undefined;

  constructor(client: AftermarkClient, incidentId: string) {
    this.#client = client;
    this.#incidentId = incidentId;
  }

  async loadVisits(): Promise<void> {
    const incidentId = this.#incidentId;
    for (let hasMore = true; hasMore;) {
      const page = await this.#client.pullChanges({
        query: { incidentId, scope: 'summaries', since: this.#cursor },
      });
      if (page.restartReason) this.visitsById.clear();
      for (const id of page.deletedAssessmentIds) this.visitsById.delete(id);
      for (const record of [...page.assessments, ...page.reviewSummaries]) {
        // A draft, and a practice or wrong-incident record, belongs to no property.
        if (record.incidentId !== incidentId || !record.propertyId)
          this.visitsById.delete(record.id);
        else this.visitsById.set(record.id, 'photos' in record ? toTeamAssessment(record) : record);
      }
      ({ cursor: this.#cursor, hasMore } = page);
    }
  }

  async loadAddresses(positions: Position[]): Promise<void> {
    const limit = pLimit(MAX_CONCURRENT_LOOKUPS);
    const positionsByCell = new Map(
      positions.map(({ lat, lng }) => [
        [lat, lng].map(degrees => Math.round(degrees * CELLS_PER_DEGREE)).join(),
        { lat, lng },
      ]),
    );
    const loadCell = async (cell: string, query: Position): Promise<void> => {
      if (this.#loadedCells.has(cell)) return;
      const { candidates } = await this.#client.reverseGeocode({ query });
      for (const point of candidates.flatMap(building => [building, ...building.units]))
        this.pointsById.set(point.addressPointId, point);
      this.#loadedCells.add(cell);
    };
    await Promise.all([...positionsByCell].map(entry => limit(loadCell, ...entry))).finally(
      limit.clearQueue,
    );
  }

  /** The incident's attachments that were made from `sourceKeys`, by source key. */
  async findAttachments(sourceKeys: string[]): Promise<Map<string, Attachment>> {
    const attachmentsByKey = new Map<string, Attachment>();
    for (const chunk of splitIntoChunks(sourceKeys, LIMITS.idsPerList)) {
      const { attachments } = await this.#client.searchAttachments({
        params: { id: this.#incidentId },
        body: { sourceKeys: chunk },
      });
      for (const attachment of attachments) {
        if (!attachmentsByKey.get(attachment.sourceKey)?.remoteKey)
          attachmentsByKey.set(attachment.sourceKey, attachment);
      }
    }
    return attachmentsByKey;
  }

  /** Keeps a record's count current between two loads. */
  countAttachment(attachment: Attachment | null, change: 1 | -1): void {
    const visit = attachment && this.visitsById.get(attachment.assessmentId);
    if (visit)
      this.visitsById.set(visit.id, { ...visit, attachmentCount: visit.attachmentCount + change });
  }
}
