import { router } from 'expo-router';

import { useContent } from '../../content/content-context';
import { findAdjacentChapter } from '../../content/scripture-queries';
import {
  formatReference,
  formatReferenceId,
  formatShortReference,
  type ScriptureReference,
} from '../../domain/scripture/reference';
import { PagingFooter } from '../../ui/paging-footer';

/** Pages through the chapters of the Bible without growing the back stack. */
export function ChapterFooter({ reference }: { reference: ScriptureReference }) {
  const { database } = useContent();
  const createPage = (chapter: ScriptureReference | undefined) =>
    chapter && {
      text: formatShortReference(chapter),
      label: formatReference(chapter),
      onPress: () => router.setParams({ referenceId: formatReferenceId(chapter), highlight: undefined }),
    };
  return (
    <PagingFooter
      previousPage={createPage(findAdjacentChapter(database, reference, 'previous'))}
      nextPage={createPage(findAdjacentChapter(database, reference, 'next'))}
    />
  );
}
