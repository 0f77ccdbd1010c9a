import { describe, expect, it } from 'vitest';
import { createCompleteFields } from '../../../test/support/data/completeFields';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { offsetPosition } from '../geography/position';
import type { Photo } from '../photos/photoSchemas';
import { listRecordWarnings } from './recordWarnings';

function listWarnings(overrides: Partial<AssessmentFields>, photos: Photo[] = []) {
  return listRecordWarnings(
    { ...createCompleteFields(overrides), photos, attachments: [], hasOtherVisitPhoto: true },
    '2026-07-10',
  );
}

describe('listRecordWarnings', () => {
  it.each<[Partial<AssessmentFields>, string[]]>([
    [{}, []],
    [{ locationAccuracyM: 50 }, []],
    [{ locationAccuracyM: 50.1 }, ['low_accuracy']],
    [{ locationAccuracyM: 80, locationSource: 'pin' }, []],
    [{ locationSource: 'municipality_center' }, ['default_pin']],
    [{ addressStatus: 'to_verify' }, ['address_to_verify']],
    [{ designation: 'affected' }, ['damage_percent']],
    [{ estimatedLoss: 2_000_000_000 }, ['implausible_loss']],
  ])('lists for %j the codes %j', (overrides, expectedCodes) => {
    expect(listWarnings(overrides).map(({ code }) => code)).toEqual(expectedCodes);
  });

  it('reports outstanding photos and numbers each photo notice', () => {
    const pin = { lat: 44, lng: -72 };
    const photo: Photo = {
      id: 'first',
      sha256: '',
      takenAt: '2026-07-12T15:00:00Z',
      widthPx: 1_600,
      heightPx: 1_200,
      caption: null,
      remoteKey: 'first.jpg',
      ...pin,
    };
    const distantPhoto = {
      ...photo,
      id: 'second',
      remoteKey: null,
      ...offsetPosition(pin, 400, 0),
    };
    expect(listWarnings(pin, [photo, distantPhoto]).map(({ message }) => message)).toEqual([
      'Only 1 of 2 photos received so far.',
      'Photo 2: Taken 0.2 mi from the pin.',
    ]);
  });
});
