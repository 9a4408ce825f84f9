import { formatReferenceId, parseReferenceId } from '../scripture/reference';
import { listOverlappingRanges } from './list-overlapping-ranges';

function listOverlappingIds(targetIds: string[], referenceId: string): string[] {
  const targets = targetIds.map((targetId) => ({ targetType: 'verse' as const, targetId }));
  return listOverlappingRanges(targets, parseReferenceId(referenceId)!).map(formatReferenceId);
}

it.each(['ROM.8.28', 'ROM.8.39', 'ROM.8', 'ROM.8.39-ROM.9.2'])('finds Romans 8:28–39 from %s', (referenceId) => {
  expect(listOverlappingIds(['ROM.8.28-ROM.8.39'], referenceId)).toEqual(['ROM.8.28-ROM.8.39']);
});

it.each([
  ['the reference itself', 'ROM.8.28-ROM.8.39'],
  ['a single verse', 'ROM.8.30'],
  ['an adjacent range', 'ROM.8.26-ROM.8.27'],
  ['another book', 'JHN.8'],
])('excludes %s', (_, targetId) => {
  expect(listOverlappingIds([targetId], 'ROM.8.28-ROM.8.39')).toEqual([]);
});

it('lists each range once, in canonical order', () => {
  const targetIds = ['ROM.8.28-ROM.8.39', 'ROM.8', 'ROM.8'];

  expect(listOverlappingIds(targetIds, 'ROM.8.28')).toEqual(['ROM.8', 'ROM.8.28-ROM.8.39']);
});
