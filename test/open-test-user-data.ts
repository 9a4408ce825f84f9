import { createDefaultSettings } from '../src/domain/settings/settings';
import type { UserDataStorage } from '../src/services/services';
import { openUserData } from '../src/user-data/user-data';
import { createTestStorage } from './create-test-storage';
import { createSeededRandomSource } from './fakes/create-seeded-random-source';
import { FakeClock } from './fakes/fake-clock';

/** Opens user data without the rest of the app. The caller closes it. */
export function openTestUserData(userDataStorage: UserDataStorage = createTestStorage(), clock = new FakeClock()) {
  const services = { userDataStorage, clock, randomSource: createSeededRandomSource() };
  return openUserData(services, createDefaultSettings(['catechism']));
}
