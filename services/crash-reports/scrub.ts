const MAX_FRAMES = 50;
/** A V8 or Hermes frame in a script. Only its function, the script's own name and the position are kept. */
const FRAME =
  /^\s+at (?:(?:async |new )?([\w$.<>?]+) \()?(?:address at )?(?:.*\/)?([\w.-]+\.(?:(?:js)?bundle|[jt]sx?))(?:\?.*)?:(\d+:\d+)\)?$/;

function framesOf(error: unknown): string[] {
  if (!(error instanceof Error) || typeof error.stack !== 'string') return [];
  // The message opens the stack, and its own lines may look like frames.
  const lines = error.stack.split('\n').slice(String(error.message).split('\n').length);
  return lines.slice(0, MAX_FRAMES).flatMap((line) => {
    const [, name = 'anonymous', script, position] = FRAME.exec(line) ?? [];
    return script ? [`    at ${name} (${script}:${position})`] : [];
  });
}

/** A new error that holds the code and the stack frames, and nothing else of what was thrown. */
export function scrub(code: string, thrown: unknown): Error {
  const frames = framesOf(thrown);
  const error = new Error(code);
  // Crashlytics would read a stack with no frames as another engine's format.
  error.stack = [`Error: ${code}`, ...(frames.length ? frames : ['    at unknown (unknown.js:0:0)'])].join(
    '\n',
  );
  return error;
}
