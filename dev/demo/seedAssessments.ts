import { randomUUID } from 'node:crypto';
import type { AftermarkClient } from '@aftermark/api-client';
import { HOUR_MS, type AssessmentWriteInput } from '@aftermark/domain';
import { computeSha256 } from '../../test/support/data/computeSha256';
import { createRandomGenerator, type RandomGenerator } from '../../test/support/data/random';
import type { DemoAddress } from './demoCounty';
import { generateDemoFields } from './demoFields';
import { planVisits, type Visit } from './planVisits';
import { planRepeatedVisits } from './repeatedVisits';
import type { SamplePhotoSource } from './samplePhotos';

export const SURVEY_DURATION_MS = 52 * HOUR_MS;
const PHOTO_CAPTIONS = ['Front', 'Water line', 'Interior'];
const RETURN_COMMENTS = [
  'The water line looks higher than the outlets. Please measure it.',
  'Please add a photo of the foundation.',
  'The house number in the photo differs from the address.',
];

export interface DemoSurvey {
  incidentId: string;
  municipalityIdsByName: Map<string, string>;
  assessors: AftermarkClient[];
  reviewer: AftermarkClient;
  getSamplePhoto: SamplePhotoSource;
}

/** Adds a JPEG comment segment, because records that share a photo hash are flagged as duplicates. */
function addJpegComment(jpeg: Buffer, comment: string): Buffer<ArrayBuffer> {
  const segmentHeader = Buffer.from([0xff, 0xfe, 0, comment.length + 2]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    segmentHeader,
    Buffer.from(comment),
    jpeg.subarray(2),
  ]);
}

async function recordVisit(
  survey: DemoSurvey,
  random: RandomGenerator,
  { address, assessorIndex, progress, script }: Visit,
): Promise<void> {
  const assessor = survey.assessors[assessorIndex % survey.assessors.length]!;
  const fields = script?.fields ?? generateDemoFields(random, address);
  const photoCaptions = script?.photoCaptions ?? PHOTO_CAPTIONS.slice(0, random.getInteger(1, 3));
  const at = new Date(Date.now() - (1 - progress) * SURVEY_DURATION_MS).toISOString();
  const photos = await Promise.all(
    photoCaptions.map(async (caption, index) => {
      const id = randomUUID();
      const view = index === 0 ? 'exterior' : 'interior';
      const { jpeg, ...size } = await survey.getSamplePhoto({
        view,
        designation: fields.designation,
        variantIndex: script ? index : random.getInteger(0, 999),
      });
      const content = addJpegComment(jpeg, id);
      const sha256 = computeSha256(content);
      return {
        content,
        entry: { id, sha256, caption, takenAt: at, lat: fields.lat, lng: fields.lng, ...size },
      };
    }),
  );
  const body: AssessmentWriteInput = {
    ...fields,
    incidentId: survey.incidentId,
    municipalityId: survey.municipalityIdsByName.get(address.municipalityName),
    mutationId: randomUUID(),
    version: 0,
    status: 'submitted',
    createdAt: at,
    updatedAt: at,
    photos: photos.map(photo => photo.entry),
    statusEvents: [{ id: randomUUID(), fromStatus: 'draft', toStatus: 'submitted', at }],
  };
  const params = { id: randomUUID() };
  const { version } = await assessor.saveAssessment({ params, body });

  const isStillUploading = !script && progress > 0.9 && random.getFraction() < 0.2;
  for (const { entry, content } of isStillUploading ? photos.slice(0, 1) : photos) {
    const formData = new FormData();
    formData.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
    await assessor.uploadPhoto({ params: { id: entry.id }, body: formData });
  }

  if (script) return;
  if (progress > 0.9 && random.getFraction() < 0.12) {
    await assessor.saveAssessment({
      params,
      body: {
        ...body,
        version,
        mutationId: randomUUID(),
        status: 'draft',
        statusEvents: undefined,
      },
    });
  }

  if (progress > 0.6 || random.getFraction() < 0.15) return;
  const isReturned = random.getFraction() < 0.06;
  await survey.reviewer.reviewAssessment({
    params,
    body: isReturned
      ? { version, action: 'return', comment: random.pickItem(RETURN_COMMENTS) }
      : { version, action: 'approve' },
  });
}

/** Sends a survey of the flooded `addresses` through the API, with photos, withdrawals and reviews. */
export async function seedAssessments(survey: DemoSurvey, addresses: DemoAddress[]): Promise<void> {
  const random = createRandomGenerator(2);
  const visits = planVisits(random, addresses);
  const unvisitedHome = addresses.find(
    address =>
      address.street.endsWith('Canal St') &&
      address.structureType === 'residential' &&
      address.unit === null &&
      !visits.some(visit => visit.address === address),
  )!;
  for (const visit of [...visits, ...planRepeatedVisits(unvisitedHome)])
    await recordVisit(survey, random, visit);
}
