import { array, object, string } from 'yup';

import type { Topic } from '../../src/domain/library/topic';
import { ContentError } from '../content-error';
import { parseYaml } from '../parse/parse-yaml';
import type { SourceFile } from '../read/source-file';
import { assertUniqueValues } from '../validate/assert-unique';

const topicsSchema = array(
  object({
    id: string().required(),
    name: string().required(),
    group: string().required(),
    description: string().required(),
    aliases: array(string().required()).required(),
    related: array(string().required()).required(),
  }).exact(),
).required();

export function assembleTopics(file: SourceFile): Topic[] {
  const entries = parseYaml(file, topicsSchema);
  const topicIds = entries.map((entry) => entry.id);
  const names = entries.flatMap((entry) => [entry.name.toLowerCase(), ...entry.aliases]);
  assertUniqueValues(topicIds, 'topic', file);
  assertUniqueValues(names, 'topic name or alias', file);

  return entries.map(({ group, related, ...entry }) => {
    const unknownId = related.find((topicId) => !topicIds.includes(topicId));
    if (unknownId) throw new ContentError(`Unknown topic "${unknownId}" related to "${entry.id}"`, file);
    assertUniqueValues(related, 'related topic', file);
    return { ...entry, groupName: group, relatedTopicIds: related };
  });
}
