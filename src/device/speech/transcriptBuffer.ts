import { splitWords } from '../../lib/words';

/** A gap this long between two results counts as a pause in speech. */
const MIN_PAUSE_MS = 1_500;

/** Below this length, a revision can halve a partial result ("a bout" becomes "about"). */
const MIN_STABLE_WORD_COUNT = 3;

/** Returns true when `nextText` starts a new segment instead of revising `previousText`. */
function isRestart(previousText: string, nextText: string, followsPause: boolean): boolean {
  const previousWords = splitWords(previousText);
  const nextWords = splitWords(nextText);
  const isMuchShorter = nextWords.length * 2 <= previousWords.length;
  if (followsPause) return isMuchShorter || !nextWords.some((word) => previousWords.includes(word));

  const hasSameOpening = nextWords[0] === previousWords[0] && nextWords[1] === previousWords[1];
  return isMuchShorter && !hasSameOpening && previousWords.length >= MIN_STABLE_WORD_COUNT;
}

/** Joins a recogniser's results: each final is a new segment, and each partial replaces the last. */
export class TranscriptBuffer {
  private readonly segments: string[] = [];
  private partial = '';
  private partialTimeMs = 0;

  /** `detectsRestarts` is for recognisers that start again after a pause without sending a final. */
  constructor(private readonly options: { detectsRestarts: boolean }) {}

  addPartial(text: string, timeMs: number): void {
    const partial = text.trim();
    if (!partial || partial === this.partial) return;
    this.replacePartial(partial, timeMs - this.partialTimeMs >= MIN_PAUSE_MS);
    this.partialTimeMs = timeMs;
  }

  addFinal(text: string): void {
    const segment = text.trim();
    // Words that were spoken twice have a partial between their finals; a duplicate event has none.
    const isDuplicate = !this.partial && segment === this.segments.at(-1);
    if (segment && !isDuplicate) this.replacePartial(segment, false);
    this.commitPartial();
  }

  /** Closes the current segment, so that later results cannot replace its words. */
  commitPartial(): void {
    if (this.partial) this.segments.push(this.partial);
    this.partial = '';
  }

  getText(): string {
    return [...this.segments, this.partial].join(' ').trim();
  }

  private replacePartial(text: string, followsPause: boolean): void {
    if (this.options.detectsRestarts && isRestart(this.partial, text, followsPause)) {
      this.commitPartial();
    }
    this.partial = text;
  }
}
