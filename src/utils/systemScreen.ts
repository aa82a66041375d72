let openScreenCount = 0;

/**
 * Runs a task that opens a system screen: a picker, a share sheet or a permission prompt. Android
 * reports the app as backgrounded meanwhile, and the app lock must not take that for leaving it.
 */
export async function runWithSystemScreen<Result>(task: () => Promise<Result>): Promise<Result> {
  openScreenCount += 1;
  try {
    return await task();
  } finally {
    openScreenCount -= 1;
  }
}

export function isSystemScreenOpen(): boolean {
  return openScreenCount > 0;
}
