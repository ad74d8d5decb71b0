import type { Command } from 'commander';

interface Outcome {
  out: string;
  err: string;
  exitCode: number;
}

export async function runCommand(
  command: Command,
  args: string[]
): Promise<Outcome> {
  const outcome = { out: '', err: '', exitCode: 0 };
  await command
    .exitOverride()
    .configureOutput({
      writeOut: (text) => (outcome.out += text),
      writeErr: (text) => (outcome.err += text),
    })
    .parseAsync(args, { from: 'user' })
    .catch((error) => {
      if (error.exitCode === undefined) throw error;
      outcome.exitCode = error.exitCode;
    });
  return outcome;
}
