/**
 * Returns an `it` for tests that each continue from the previous one's state. After a failure, the
 * remaining tests fail at once instead of timing out.
 */
export function createTestSequence() {
  let unfinishedTitle = null;

  return (title, runTest) =>
    it(title, async () => {
      if (unfinishedTitle) {
        throw new Error(`The earlier test "${unfinishedTitle}" failed`);
      }
      unfinishedTitle = title;
      await runTest();
      unfinishedTitle = null;
    });
}
