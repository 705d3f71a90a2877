/** Joins the parts of a subtitle, leaving out the absent ones. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
