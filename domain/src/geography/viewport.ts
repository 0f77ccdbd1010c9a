import { z } from 'zod';
import { createQueryNumberSchema, latitudeSchema, longitudeSchema } from '../primitives';

export const viewportQuerySchema = z
  .strictObject({
    south: createQueryNumberSchema(latitudeSchema),
    west: createQueryNumberSchema(longitudeSchema),
    north: createQueryNumberSchema(latitudeSchema),
    east: createQueryNumberSchema(longitudeSchema),
  })
  .refine(({ south, north }) => south < north, {
    path: ['north'],
    message: 'north must be greater than south.',
  })
  .refine(({ west, east }) => west < east, {
    path: ['east'],
    message: 'east must be greater than west.',
  });
