import { map } from 'rxjs';
import type { PracticeSelections, PracticeSetup } from '../domain/learn/practice-setup';

import { createLiveValue, type LiveValue } from './live-value';
import type { UserDatabase } from './user-database';

/** Small values that restore where the user was. They are not exported. */
export interface UiState {
  lastReadPassageId: string | null;
  /** The setup of the latest practice. */
  practiceSetup: PracticeSetup | null;
  /** The selections of the practices before `practiceSetup`, which takes precedence for its own catechism. */
  previousPracticeSelections: PracticeSelections;
  /** The ISO times of the latest reminder schedule, and of a reminder already delivered on the day it was made. */
  reminderTimes: string[];
  /** Whether the reminder was turned off because notifications are not allowed. */
  isReminderBlocked: boolean;
  recentSearches: string[];
  playbackRate: number;
  /** The last playback position in each catechism, by document id. */
  playbackPositions: Record<string, { passageId: string; offsetMs: number }>;
}

const DEFAULT_UI_STATE: UiState = {
  lastReadPassageId: null,
  practiceSetup: null,
  previousPracticeSelections: {},
  reminderTimes: [],
  isReminderBlocked: false,
  recentSearches: [],
  playbackRate: 1,
  playbackPositions: {},
};

export interface UiStateRepository extends LiveValue<UiState> {
  setValue: <Key extends keyof UiState>(key: Key, value: UiState[Key]) => Promise<void>;
}

export async function createUiStateRepository({ uiState: collection }: UserDatabase): Promise<UiStateRepository> {
  const liveUiState = await createLiveValue(
    collection.find().$.pipe(
      map((records): UiState => ({
        ...DEFAULT_UI_STATE,
        ...Object.fromEntries(records.map((record) => record.toJSON()).map(({ key, value }) => [key, value])),
      })),
    ),
  );

  return {
    ...liveUiState,
    async setValue(key, value) {
      await collection.incrementalUpsert({ key, value });
    },
  };
}
