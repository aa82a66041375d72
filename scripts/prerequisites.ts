import which from 'which';

const PREREQUISITES = {
  go: {
    commands: ['go'],
    fix: 'Go was not found on PATH: install Go 1.26 or later from https://go.dev/dl.',
  },
  cc: {
    commands: ['cc', 'gcc', 'clang'],
    fix: 'No C compiler was found on PATH, and the SQLite driver needs one: install gcc or clang.',
  },
  redis: {
    commands: ['redis-server'],
    fix: 'redis-server was not found on PATH: install Redis.',
  },
  chromium: {
    commands: [process.env.CHROMIUM_PATH ?? 'chromium', 'chromium-browser', 'google-chrome'],
    fix: 'Chromium was not found on PATH: install it, or set CHROMIUM_PATH to its executable.',
  },
};

type Program = keyof typeof PREREQUISITES;

/** Returns the path of `program`, or exits with one line that says how to install it. */
export function findProgram(program: Program): string {
  const { commands, fix } = PREREQUISITES[program];
  const path = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (path) return path;
  console.error(fix);
  process.exit(1);
}

export function requirePrograms(programs: Program[]) {
  programs.forEach(findProgram);
}
