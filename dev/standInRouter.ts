import { Router } from 'express';
import type { SamplePhotoSource } from './demo/samplePhotos';
import { CONTROL_API_PATH, SIGN_IN_CALLBACK_PATH } from './devPaths';

/** The routes behind the phone's camera and sign-in stand-ins. */
export function createStandInRouter(getSamplePhoto: SamplePhotoSource): Router {
  return Router()
    .get(SIGN_IN_CALLBACK_PATH, (_request, response) =>
      response.type('html').send('<title>Signed in</title>'),
    )
    .get(`${CONTROL_API_PATH}/sample-photos/:index`, async (request, response) => {
      const variantIndex = Number(request.params.index);
      const view = variantIndex % 2 === 0 ? 'exterior' : 'interior';
      response
        .type('jpeg')
        .send((await getSamplePhoto({ view, designation: 'major', variantIndex })).jpeg);
    });
}
