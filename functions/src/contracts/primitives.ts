import { z } from 'zod';

export const emptyRequestSchema = z.strictObject({});
export const emptyResponseSchema = z.object({});

/** Alphanumeric, so that an id from a request cannot address another Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9]{1,64}$/);

/** A UTC instant in the format of `Date.prototype.toISOString`. */
export const instantSchema = z.iso.datetime();

/** A date (`yyyy-MM-dd`) in the calendar of the sender's phone. */
export const localDateSchema = z.iso.date();
