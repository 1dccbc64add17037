import { spawnSync } from 'node:child_process';

interface CommandOutput {
  stdout: Buffer;
  stderr: string;
}

/** Runs `command` with `stdin` as its input. Throws unless it exits with status 0. */
export function runCommand(command: string, args: string[], stdin?: Buffer): CommandOutput {
  const { error, status, stdout, stderr } = spawnSync(command, args, { input: stdin });
  if (error) {
    throw new Error(`Cannot run "${command}" (${error.message}). See docs/voice.md for the setup.`);
  }
  if (status !== 0) throw new Error(`"${command}" exited with status ${status}:\n${stderr}`);
  return { stdout, stderr: stderr.toString() };
}
