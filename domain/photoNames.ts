import { z } from 'zod';

/** The name of a stored photo. It has no separator or escape, so it cannot leave its directory. */
export const photoNameSchema = z.string().regex(/^[\w-]{1,64}\.jpg$/);

export function isPhotoName(name: string): boolean {
  return photoNameSchema.safeParse(name).success;
}
