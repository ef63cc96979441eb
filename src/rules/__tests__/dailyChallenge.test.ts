import { listChallenges } from '../../content/challenges';
import { addDays } from '../../lib/dates';
import { pickDailyChallenge } from '../dailyChallenge';

const challenges = listChallenges();

test('an excluded pick steps to the next challenge', () => {
  const firstPick = pickDailyChallenge('2027-01-08', challenges, []);
  const expected = challenges[(challenges.indexOf(firstPick) + 1) % challenges.length];
  expect(pickDailyChallenge('2027-01-08', challenges, [firstPick.id])).toBe(expected);
});

test('every challenge is picked within three years', () => {
  const pickedIds = [];
  for (let offset = 0; offset < 3 * 365; offset += 1) {
    pickedIds.push(
      pickDailyChallenge(addDays('2027-01-01', offset), challenges, pickedIds.slice(-14)).id,
    );
  }
  expect(new Set(pickedIds).size).toBe(challenges.length);
});
