import { FakeErrorReporter } from "@/test/fakes/fakeErrorReporter";
import { FakeStorage } from "@/test/fakes/fakeStorage";
import formatVersion1Rows from "@/test/fixtures/formatVersion1.json";
import { createAppStore } from "@/src/store/store";

export function createFixtureStorage() {
  const storage = new FakeStorage();
  for (const [key, value] of Object.entries(formatVersion1Rows))
    storage.setRow(key, value);
  return storage;
}

export async function openStore(storage: FakeStorage) {
  const errorReporter = new FakeErrorReporter();
  const { store, persistence } = createAppStore(storage, errorReporter);
  await persistence.waitForRehydration();
  return { store, persistence, errors: errorReporter.errors };
}
