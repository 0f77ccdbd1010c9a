import { createHash, randomUUID } from 'node:crypto';
import type { ApiClient } from '@aftermark/api-client';
import { getDistanceM, type AssessmentWriteInput } from '@aftermark/domain';
import { createRandomGenerator, type RandomGenerator } from '../../test/support/random';
import type { DemoAddress } from './demoCounty';
import { generateDemoFields } from './demoFields';
import { DEMO_START_POSITION } from './demoPositions';
import type { SamplePhotoSource } from './samplePhotos';

export const SURVEY_DURATION_MS = 52 * 3_600_000;
const FLOOD_REACH_M = 270;
const UNASSESSED_RADIUS_M = 40;
const VISITS_PER_ROUTE = 14;
const SECOND_VISIT_INTERVAL = 80;
const PHOTO_CAPTIONS = ['Front', 'Water line', 'Interior'];
const RETURN_COMMENTS = [
  'The water line looks higher than the outlets. Please measure it.',
  'Please add a photo of the foundation.',
  'The house number in the photo differs from the address.',
];

export interface DemoSurvey {
  incidentId: string;
  municipalityIdsByName: Map<string, string>;
  assessors: ApiClient[];
  reviewer: ApiClient;
  getSamplePhoto: SamplePhotoSource;
}

interface Visit {
  address: DemoAddress;
  assessorIndex: number;
  /** 0 at the start of the survey and 1 now. */
  progress: number;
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

function planVisits(random: RandomGenerator, addresses: DemoAddress[]): Visit[] {
  const damagedAddresses = addresses.filter(
    address =>
      address.riverDistanceM < FLOOD_REACH_M &&
      getDistanceM(address, DEMO_START_POSITION) > UNASSESSED_RADIUS_M &&
      random.getFraction() < 0.8,
  );
  const routeStarts = damagedAddresses.map(() => random.getFraction() * 0.95);
  return damagedAddresses
    .flatMap((address, index): Visit[] => {
      const assessorIndex = Math.floor(index / VISITS_PER_ROUTE);
      const routeStart = assessorIndex % 9 === 8 ? 0.95 : routeStarts[assessorIndex]!;
      const visit = {
        address,
        assessorIndex,
        progress: routeStart + (0.05 * (index % VISITS_PER_ROUTE)) / VISITS_PER_ROUTE,
      };
      if (index % SECOND_VISIT_INTERVAL !== SECOND_VISIT_INTERVAL / 2) return [visit];
      const retypedAddress = {
        ...address,
        street: address.street.replace(/St$/, 'Street').replace(/Rd$/, 'Road'),
      };
      return [
        visit,
        {
          address: retypedAddress,
          assessorIndex: assessorIndex + 1,
          progress: (visit.progress + 3) / 4,
        },
      ];
    })
    .sort((left, right) => left.progress - right.progress);
}

async function recordVisit(
  survey: DemoSurvey,
  random: RandomGenerator,
  { address, assessorIndex, progress }: Visit,
): Promise<void> {
  const assessor = survey.assessors[assessorIndex % survey.assessors.length]!;
  const fields = generateDemoFields(random, address);
  const at = new Date(Date.now() - (1 - progress) * SURVEY_DURATION_MS).toISOString();
  const photos = await Promise.all(
    PHOTO_CAPTIONS.slice(0, random.getInteger(1, 3)).map(async (caption, index) => {
      const id = randomUUID();
      const view = index === 0 ? 'exterior' : 'interior';
      const { jpeg, ...size } = await survey.getSamplePhoto({
        view,
        designation: fields.designation,
        variantIndex: random.getInteger(0, 999),
      });
      const content = addJpegComment(jpeg, id);
      const sha256 = createHash('sha256').update(content).digest('hex');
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

  const isStillUploading = progress > 0.9 && random.getFraction() < 0.2;
  for (const { entry, content } of isStillUploading ? photos.slice(0, 1) : photos) {
    const formData = new FormData();
    formData.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
    await assessor.uploadPhoto({ params: { id: entry.id }, body: formData });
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

/** Sends a survey of the flooded `addresses` through the API, with photos, reviews and second visits. */
export async function seedAssessments(survey: DemoSurvey, addresses: DemoAddress[]): Promise<void> {
  const random = createRandomGenerator(2);
  for (const visit of planVisits(random, addresses)) await recordVisit(survey, random, visit);
}
