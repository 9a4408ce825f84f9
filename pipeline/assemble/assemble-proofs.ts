import type { PassageField, Proof, ProofReference } from '../../src/domain/library/passage';
import { parseOsisReference } from '../../src/domain/scripture/reference';
import { getEndpointVerseKeys } from '../../src/domain/scripture/verse-key';
import { ContentError, type SourceLocation } from '../content-error';
import type { ProofMarker } from '../parse/extract-markers';
import type { Bible } from '../parse/parse-bible';
import type { ProofDefinition } from '../parse/parse-source-document';
import { assertUnique } from '../validate/assert-unique';
import { formatProofSpanExcerpt, getProofSpan } from './proof-span';

type MarkedFields = Record<PassageField, { text: string; markers: ProofMarker[] }>;

/** Pairs the markers of one passage with their definitions, and numbers them in reading order. */
export function assembleProofs(fields: MarkedFields, definitions: ProofDefinition[], bible: Bible): Proof[] {
  const markers = (['title', 'body'] as const).flatMap((field) =>
    fields[field].markers.map((marker, index) => ({
      ...marker,
      field,
      previousOffset: fields[field].markers[index - 1]?.offset ?? 0,
    })),
  );
  assertUnique(markers, 'proof marker', (marker) => marker.label);
  assertUnique(definitions, 'proof definition', (definition) => definition.label);

  const proofs = markers.map(({ label, field, offset, previousOffset, location }, index) => {
    const definition = definitions.find((candidate) => candidate.label === label);
    if (!definition) throw new ContentError(`Proof marker "${label}" has no definition`, location);
    const { text } = fields[field];
    const proofSpan = getProofSpan(text, offset, previousOffset);
    return {
      number: index + 1,
      field,
      markerOffset: offset,
      proofSpan,
      proofSpanExcerpt: formatProofSpanExcerpt(text, proofSpan, offset),
      references: definition.osisReferences.map((osis) => resolveReference(osis, definition.location, bible)),
    };
  });

  const unusedDefinition = definitions.find(({ label }) => !markers.some((marker) => marker.label === label));
  if (unusedDefinition) {
    throw new ContentError(`Proof definition "${unusedDefinition.label}" has no marker`, unusedDefinition.location);
  }
  return proofs;
}

function resolveReference(osisReference: string, location: SourceLocation, bible: Bible): ProofReference {
  const reference = parseOsisReference(osisReference);
  if (!reference) throw new ContentError(`Invalid reference "${osisReference}"`, location);
  if (!getEndpointVerseKeys(reference).every((verseKey) => bible.has(verseKey))) {
    throw new ContentError(`Unknown verse "${osisReference}"`, location);
  }
  return { ...reference, isSuspectedMisprint: false };
}
