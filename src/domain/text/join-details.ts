/** Joins the non-empty `details` with middle dots. No-break spaces keep each detail on one line. */
export function joinDetails(details: (string | null | false)[]): string {
  return details.flatMap((detail) => (detail ? [detail.replaceAll(' ', '\u00A0')] : [])).join(' · ');
}
