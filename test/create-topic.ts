import type { Topic } from '../src/domain/library/topic';

/** A topic in a group of its own, unless `overrides` say otherwise. */
export function createTopic(id: string, overrides: Partial<Topic> = {}): Topic {
  return { id, name: id, groupName: id, description: '', aliases: [], relatedTopicIds: [], ...overrides };
}
