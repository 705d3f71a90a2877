import crisisData from '~/assets/data/crisis-lines.json';
import { compareStrings } from '~/utils/arrays';

export interface CrisisLine {
  name: string;
  displayNumber: string | null;
  dial: string | null;
  sms: { number: string; keyword: string | null } | null;
  whatsapp: string | null;
  hours: string;
  isAlwaysOpen: boolean;
  languages?: string[];
  audience: string;
  website: string;
  note: string | null;
  /** True when `dial` has a character, such as `*`, that iOS refuses in a `tel:` URL. */
  requiresManualDial: boolean;
}

export interface CrisisRegion {
  name: string;
  emergency: { dial: string; alternatives: string[] };
  lines: CrisisLine[];
}

/** ISO 3166-1 user-assigned code that stands for any region without an entry. */
export const UNLISTED_REGION_CODE = 'ZZ';
export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

const regionsByCode = new Map<string, CrisisRegion>(Object.entries(crisisData.regions));

/** Returns undefined for a region without an entry: a number is never guessed. */
export function findCrisisRegion(regionCode: string): CrisisRegion | undefined {
  return regionsByCode.get(regionCode);
}

export function listCrisisRegions(): { code: string; name: string }[] {
  return Array.from(regionsByCode, ([code, { name }]) => ({ code, name })).sort((first, second) =>
    compareStrings(first.name, second.name),
  );
}
