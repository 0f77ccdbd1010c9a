import { z } from 'zod';
import { AUTHOR_ROLES, ROLES } from '../enumValues';
import { idParamsSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';

export const photoRoutes = {
  getMediaHealth: {
    method: 'get',
    path: '/health/media',
    summary: 'Check that the media directory can store a photo',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  uploadPhoto: {
    method: 'post',
    path: '/photos/:id',
    summary: 'Upload one JPEG in the multipart part `file`',
    access: AUTHOR_ROLES,
    params: idParamsSchema,
    uploadType: 'multipart/form-data',
    response: z.object({ remoteKey: z.string() }),
  },
  downloadPhoto: {
    method: 'get',
    path: '/photos/:id',
    summary: 'Download a photo or its thumbnail',
    access: ROLES,
    params: idParamsSchema,
    query: z.strictObject({ size: z.literal('thumbnail').optional() }),
    downloadTypes: ['image/jpeg'],
  },
} as const satisfies RouteCatalog;
