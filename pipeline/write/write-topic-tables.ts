import type { Database } from 'better-sqlite3';

import type { Library } from '../assemble/library';
import { insertRows } from './insert-rows';

const SCHEMA = `
  -- "json" is a Topic, which is always read whole.
  CREATE TABLE topics (id TEXT PRIMARY KEY, name TEXT NOT NULL, json TEXT NOT NULL) STRICT;

  CREATE TABLE topicLinks (
    topicId TEXT NOT NULL REFERENCES topics,
    passageId TEXT NOT NULL REFERENCES passages (id),
    isPrimary INTEGER NOT NULL,
    isLead INTEGER NOT NULL,
    PRIMARY KEY (topicId, passageId)
  ) STRICT;
  CREATE INDEX topicLinksByPassage ON topicLinks (passageId);

  CREATE TABLE relatedPassages (
    passageId TEXT NOT NULL REFERENCES passages (id),
    position INTEGER NOT NULL,
    relatedPassageId TEXT NOT NULL REFERENCES passages (id),
    PRIMARY KEY (passageId, position)
  ) STRICT, WITHOUT ROWID;
`;

export function writeTopicTables(database: Database, library: Library): void {
  const topicRows = library.topics.map((topic) => ({ id: topic.id, name: topic.name, json: topic }));
  const relatedPassageRows = [...library.relatedPassageIds].flatMap(([passageId, relatedPassageIds]) =>
    relatedPassageIds.map((relatedPassageId, position) => ({ passageId, position, relatedPassageId })),
  );

  database.exec(SCHEMA);
  insertRows(database, 'topics', topicRows);
  insertRows(database, 'topicLinks', library.topicLinks);
  insertRows(database, 'relatedPassages', relatedPassageRows);
}
