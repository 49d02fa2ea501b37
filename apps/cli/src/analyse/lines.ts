import { INPUT_LIMITS } from '@curve-sketch/core/input';

/** Enough of a line to see that it is too long, even if each character takes two code units. */
const KEPT = 2 * INPUT_LIMITS.characters + 1;

/** The lines that each chunk completes. Memory stays bounded, however long a line is. */
export async function* linesOf(chunks: AsyncIterable<string>): AsyncGenerator<string[]> {
  let unfinished = '';
  let afterReturn = false;
  for await (const chunk of chunks) {
    const text: string = afterReturn && chunk.startsWith('\n') ? chunk.slice(1) : chunk;
    afterReturn = chunk.endsWith('\r');
    const lines = (unfinished + text).split(/\r\n|\n|\r/);
    unfinished = (lines.pop() ?? '').slice(0, KEPT);
    yield lines;
  }
  yield [unfinished];
}

export const isBlank = (line: string): boolean => line.length <= INPUT_LIMITS.characters && line.trim() === '';
