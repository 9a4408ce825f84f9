import { containsRange, splitRange, type TextRange } from '../text/text-range';
import type { Proof } from './passage';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

interface ProofTextSegment extends TextRange {
  /** The proof that a tap on the segment opens. */
  proof: Proof | undefined;
  /** The numbers of the proofs whose marker follows the segment. */
  markerNumbers: number[];
}

/**
 * Cuts `range` wherever a proof span, a marker or one of `highlights` starts or ends. Where proof spans overlap,
 * as inline citations in one sentence do, a segment belongs to the next marker, or else to the last.
 */
export function segmentProofText(range: TextRange, proofs: Proof[], highlights: TextRange[]): ProofTextSegment[] {
  const offsets = [
    ...proofs.flatMap(({ proofSpan, markerOffset }) => [proofSpan.start, proofSpan.end, markerOffset]),
    ...highlights.flatMap(({ start, end }) => [start, end]),
  ];
  return splitRange(range, offsets).map((segment) => {
    const candidates = proofs.filter((proof) => containsRange(proof.proofSpan, segment));
    return {
      ...segment,
      proof: candidates.find((proof) => proof.markerOffset >= segment.end) ?? candidates.at(-1),
      markerNumbers: proofs.filter((proof) => proof.markerOffset === segment.end).map((proof) => proof.number),
    };
  });
}

/** Uses Unicode superscript digits, because React Native cannot raise nested text. */
export function formatProofMarker(proofNumber: number): string {
  return String(proofNumber).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}
