import { TranscriptBuffer } from '../transcriptBuffer';

function joinPartials(firstPartial: string, gapMs: number, laterPartials: string[]): string {
  const buffer = new TranscriptBuffer({ detectsRestarts: true });
  buffer.addPartial(firstPartial, 0);
  laterPartials.forEach((partial) => buffer.addPartial(partial, gapMs));
  return buffer.getText();
}

test.each([
  ['I moved here in May', 200, ['What', 'What about you'], 'I moved here in May What about you'],
  ['I went there', 200, ['I', 'I loved it'], 'I went there I loved it'],
  ['I think it is nice', 2_000, ['I think', 'I think so'], 'I think it is nice I think so'],
  ['Hello', 2_000, ['How', 'How are you'], 'Hello How are you'],
])('a restart keeps "%s" after a gap of %i ms', (firstPartial, gapMs, laterPartials, expected) => {
  expect(joinPartials(firstPartial, gapMs, laterPartials)).toBe(expected);
});

test.each([
  ['A bout', 200, 'About'],
  ['How did you get in to', 200, 'How did you'],
  ['Wear are you from', 200, 'Where are you from?'],
  ['How did', 2_000, 'How did you'],
])('a revision replaces "%s" after a gap of %i ms', (firstPartial, gapMs, revision) => {
  expect(joinPartials(firstPartial, gapMs, [revision])).toBe(revision);
});

test('a duplicate final is added once', () => {
  const buffer = new TranscriptBuffer({ detectsRestarts: false });
  buffer.addFinal('Nice to meet you');
  buffer.addFinal(' Nice to meet you');
  expect(buffer.getText()).toBe('Nice to meet you');
});

test('a segment that is spoken twice is added twice', () => {
  const buffer = new TranscriptBuffer({ detectsRestarts: false });
  buffer.addFinal('Yes');
  buffer.addPartial('Yes', 0);
  buffer.addFinal('Yes');
  expect(buffer.getText()).toBe('Yes Yes');
});
