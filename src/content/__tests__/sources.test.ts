import { formatShortCitation, getSource } from '../sources';

test.each([
  ['fine-2005', 'Fine, 2005'],
  ['kumar-2018', 'Kumar and Epley, 2018'],
  ['boothby-2018', 'Boothby and others, 2018'],
  ['weger-2014', 'Weger and others, 2014'],
])('%s is cited as "%s"', (sourceId, expected) => {
  expect(formatShortCitation(getSource(sourceId))).toBe(expected);
});
