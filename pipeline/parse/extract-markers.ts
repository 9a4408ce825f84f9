import type { SourceLocation } from '../content-error';
import { applyTypography } from './apply-typography';
import { breakNumberedPoints } from './break-numbered-points';
import type { SourceLine } from './parse-source-document';

export interface ProofMarker {
  label: string;
  offset: number;
  location: SourceLocation;
}

const MARKER_PATTERN = /\[\^([^\]]*)\]/g;

/** Joins `lines` with line feeds, removes their proof markers, and returns each marker's offset in the result. */
export function extractMarkers(lines: SourceLine[]): { text: string; markers: ProofMarker[] } {
  const removeMarkers = (text: string) => text.replace(MARKER_PATTERN, '');
  const markers: ProofMarker[] = [];
  let text = '';

  for (const line of lines) {
    if (text !== '') text += '\n';
    for (const match of line.text.matchAll(MARKER_PATTERN)) {
      const offset = text.length + removeMarkers(line.text.slice(0, match.index)).length;
      markers.push({ label: match[1] ?? '', offset, location: line.location });
    }
    text += removeMarkers(line.text);
  }
  return { text: breakNumberedPoints(applyTypography(text)), markers };
}
