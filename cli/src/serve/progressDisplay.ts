import type { WriteStream } from 'node:tty';

/** In a file or a pipe, a task gets a line at every so many percent. */
const LOG_STEP = 25;

/** Shows the region's build: one line that updates in a terminal, and a few lines in a log. */
export function progressDisplay(
  out: Pick<WriteStream, 'write' | 'isTTY'>
): (task: string, fraction: number) => void {
  const running = new Map<string, number>();
  return (task, fraction) => {
    const step = out.isTTY ? 1 : LOG_STEP;
    const percent = Math.floor((fraction * 100) / step) * step;
    if (running.get(task) === percent) return;
    running.set(task, percent);
    if (out.isTTY) {
      const tasks = [...running].map(([name, done]) => `${name} ${done}%`);
      out.write(`\r\x1b[KPreparing the region: ${tasks.join(', ')}`);
    } else {
      out.write(`Preparing the region: ${task} ${percent}%\n`);
    }
    if ([...running.values()].every((done) => done === 100)) {
      running.clear();
      if (out.isTTY) out.write('\n');
    }
  };
}
