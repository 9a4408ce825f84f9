import { formatReferenceId, type ScriptureReference } from '../scripture/reference';

export const TARGET_TYPES = ['passage', 'verse'] as const;

/** What a bookmark or a note is attached to. A verse target's id is a reference id: a verse, a range or a chapter. */
export interface Target {
  targetType: (typeof TARGET_TYPES)[number];
  targetId: string;
}

export function createPassageTarget(passageId: string): Target {
  return { targetType: 'passage', targetId: passageId };
}

export function createVerseTarget(reference: ScriptureReference): Target {
  return { targetType: 'verse', targetId: formatReferenceId(reference) };
}

/** Returns `passage:wsc.33`. As the primary key of a record, it makes a second record for one target impossible. */
export function getTargetKey({ targetType, targetId }: Target): string {
  return `${targetType}:${targetId}`;
}
