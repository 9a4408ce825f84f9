export interface Topic {
  id: string;
  name: string;
  groupName: string;
  description: string;
  /** Other names for the doctrine, in lower case. */
  aliases: string[];
  relatedTopicIds: string[];
}

export interface TopicLink {
  topicId: string;
  passageId: string;
  isPrimary: boolean;
  /** The primary passage that comes first in its document on the topic. A document has at most one per topic. */
  isLead: boolean;
}
