/** Runs tasks that share a key one at a time, in arrival order, within this process. */
export class KeyedMutex {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  async runExclusive<Result>(key: string, runTask: () => Promise<Result>): Promise<Result> {
    const previousTask = this.lastTasks.get(key);
    const task = previousTask ? previousTask.then(runTask, runTask) : runTask();
    this.lastTasks.set(key, task);
    try {
      return await task;
    } finally {
      if (this.lastTasks.get(key) === task) this.lastTasks.delete(key);
    }
  }
}
