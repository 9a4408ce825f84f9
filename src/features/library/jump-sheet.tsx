import { StyleSheet } from 'react-native';

import type { Section } from '../../domain/library/document';
import type { PassageLocator } from '../../domain/library/passage';
import { DeferredRows } from '../../ui/deferred-rows';
import { ListRow } from '../../ui/list-row';
import { NumberGrid } from '../../ui/number-grid';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { DocumentContents } from './use-document-contents';

/** About as many as fill the sheet on a phone. */
const INITIAL_ROW_COUNT = 8;

interface JumpSheetProps {
  contents: DocumentContents;
  onSelectSection: (section: Section) => void;
  onSelectPassage: (passageId: string) => void;
  onClose: () => void;
}

/** Reaches any part of a long document in one tap: by chapter title, by Lord's Day, or by passage number. */
export function JumpSheet({
  contents: { sections, passages },
  onSelectSection,
  onSelectPassage,
  onClose,
}: JumpSheetProps) {
  if (sections.length === 0) {
    const cells = passages.filter(isNumbered).map((passage) => ({
      text: passage.number,
      accessibilityLabel: passage.label,
      onPress: () => onSelectPassage(passage.id),
    }));
    return (
      <Sheet title="Jump to" onClose={onClose}>
        <NumberGrid cells={cells} />
      </Sheet>
    );
  }

  if (sections.every((section) => /\d$/.test(section.label) && section.title === null)) {
    const cells = sections.map((section) => ({
      text: String(section.number),
      accessibilityLabel: section.label,
      onPress: () => onSelectSection(section),
    }));
    return (
      <Sheet title={`Jump to ${sections[0]?.label.replace(/ \d+$/, '')}`} onClose={onClose}>
        <NumberGrid cells={cells} />
      </Sheet>
    );
  }

  return (
    <Sheet title="Jump to" onClose={onClose}>
      <DeferredRows initialCount={INITIAL_ROW_COUNT}>
        {sections.map((section) => (
          <ListRow key={section.number} onPress={() => onSelectSection(section)} style={styles.row}>
            {section.title && (
              <Text variant="captionBold" color="primary">
                {section.label}
              </Text>
            )}
            <Text variant="excerpt">{section.title ?? section.label}</Text>
          </ListRow>
        ))}
      </DeferredRows>
    </Sheet>
  );
}

function isNumbered(passage: PassageLocator): boolean {
  return /^\d/.test(passage.number);
}

const styles = StyleSheet.create({ row: { paddingVertical: 8 } });
