/** A4, in points. */
export const SUMMARY_PAGE = { width: 595, height: 842, margin: 48 };
