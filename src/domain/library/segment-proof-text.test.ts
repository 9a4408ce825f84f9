import type { Proof } from './passage';
import { formatProofMarker, segmentProofText } from './segment-proof-text';

function createProof(number: number, start: number, end: number, markerOffset: number): Proof {
  return { number, field: 'body', markerOffset, proofSpan: { start, end }, proofSpanExcerpt: '', references: [] };
}

it('leaves text after the last marker without a proof', () => {
  const segments = segmentProofText({ start: 0, end: 20 }, [createProof(1, 0, 10, 10)], []);

  expect(segments.map((segment) => segment.proof?.number)).toEqual([1, undefined]);
});

it('gives each part of a sentence with two inline citations to the nearest following marker', () => {
  const proofs = [createProof(1, 0, 30, 10), createProof(2, 0, 30, 20)];

  const segments = segmentProofText({ start: 0, end: 30 }, proofs, []);

  expect(segments.map((segment) => segment.proof?.number)).toEqual([1, 2, 2]);
});

it('writes a two-digit marker in superscript digits', () => {
  expect(formatProofMarker(40)).toBe('⁴⁰');
});
