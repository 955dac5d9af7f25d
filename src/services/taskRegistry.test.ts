import { TaskRegistry } from './taskRegistry';

async function loopUntilCancelled(task) {
  for (;;) {
    await task.yieldIfDue();
  }
}

test('a busy task lets timers run', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  await new TaskRegistry().runTask({ kind: 'job' }, async (task) => {
    while (!hasTimerRun) {
      await task.yieldIfDue();
    }
  });

  expect(hasTimerRun).toBe(true);
});

test('a cancelled task rejects with the code cancelled', async () => {
  const tasks = new TaskRegistry();
  const result = tasks.runTask({ kind: 'job' }, loopUntilCancelled);

  await tasks.cancelTasks({ kind: 'job' });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test('cancelling the tasks of one archive leaves the others running', async () => {
  const tasks = new TaskRegistry();
  void tasks.runTask({ kind: 'job', archiveId: 1 }, loopUntilCancelled);
  void tasks.runTask({ kind: 'job', archiveId: 2 }, loopUntilCancelled);

  await tasks.cancelTasks({ archiveId: 1 });

  expect([1, 2].map((archiveId) => tasks.hasTask({ archiveId }))).toEqual([false, true]);
  await tasks.cancelTasks({});
});
