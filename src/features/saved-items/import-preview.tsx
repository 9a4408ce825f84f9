import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import { describeTargets } from '../../content/describe-targets';
import { MAX_NOTE_LENGTH } from '../../domain/saved-items/note-body';
import { hasChanges, type ImportPlan } from '../../domain/saved-items/plan-import';
import type { Note } from '../../domain/saved-items/saved-item';
import { formatCount } from '../../domain/text/format-count';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import { useSettings } from '../../user-data/user-data-context';

const MAX_CITATION_COUNT = 10;

export function ImportPreview({ plan }: { plan: ImportPlan }) {
  const styles = useStyles();
  const rows = [
    { label: 'Bookmarks', change: formatChanges({ new: plan.newBookmarks }) },
    { label: 'Notes', change: formatChanges({ new: plan.newNotes, extended: plan.extendedNotes }) },
    { label: 'Reading list', change: formatChanges({ new: plan.newReadingListItems }) },
    { label: 'Cards', change: formatChanges({ new: plan.newCardStates, updated: plan.updatedCardStates }) },
    {
      label: 'Settings',
      change: plan.newSettings ? 'From the file' : '',
      fallback: plan.areSettingsIgnored && 'Yours are kept',
    },
  ].filter(({ change, fallback }) => change || fallback);
  const isEverythingPresent = !hasChanges(plan) && !plan.areSettingsIgnored && plan.oversizedNotes.length === 0;
  return (
    <>
      <Heading level={3} variant="headline">
        {hasChanges(plan) ? 'What this file adds' : 'Nothing to import'}
      </Heading>
      {rows.length > 0 && (
        <View>
          {rows.map(({ label, change, fallback }) => (
            <View key={label} accessible style={styles.row}>
              <Text>{label}</Text>
              <Text variant={change ? 'label' : 'body'} color={change ? 'primary' : 'textSecondary'}>
                {change || fallback}
              </Text>
            </View>
          ))}
        </View>
      )}
      {plan.oversizedNotes.length > 0 && <OversizedNotesNotice notes={plan.oversizedNotes} />}
      {isEverythingPresent ? (
        <Text color="textSecondary">You already have everything in this file.</Text>
      ) : (
        <Text variant="caption" color="textSecondary">
          Importing never removes anything of yours.
          {plan.extendedNotes.length > 0 && ' Where you already have a note, the imported text goes below it.'}
        </Text>
      )}
    </>
  );
}

function OversizedNotesNotice({ notes }: { notes: Note[] }) {
  const content = useContent();
  const { translation } = useSettings();
  const listedNotes = notes.slice(0, MAX_CITATION_COUNT);
  const getDescription = describeTargets(content, listedNotes, translation);
  const citations = listedNotes.map((note) => getDescription(note).citation);
  if (notes.length > listedNotes.length) citations.push(`${notes.length - listedNotes.length} more`);
  return (
    <Notice
      isWarning
      title={`${formatCount(notes.length, 'note')} will be left out`}
      message={`Added to yours, the text would pass ${formatCount(MAX_NOTE_LENGTH, 'character')}, so yours stays as it is: ${citations.join('; ')}.`}
    />
  );
}

/** Returns "2 new, 1 extended" for `{ new: [a, b], extended: [c] }`. */
function formatChanges(itemsByAdjective: Record<string, unknown[]>): string {
  return Object.entries(itemsByAdjective)
    .filter(([, items]) => items.length > 0)
    .map(([adjective, items]) => formatCount(items.length, adjective, adjective))
    .join(', ');
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
