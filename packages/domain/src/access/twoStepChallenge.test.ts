import { expect, test } from "vitest";
import { getThrownCode } from "../../test/builders";
import { checkChallengeCode, replaceChallengeCode, startChallenge } from "./twoStepChallenge";

const MINUTE = 60_000;

function buildInput(now, overrides = {}) {
  return { challengeHash: "challenge", codeHash: "right", now, ...overrides };
}

function enterWrongCodes(
  count,
  challenge = startChallenge(undefined, buildInput(0)),
  now = MINUTE,
) {
  let result = { challenge, refusal: null };
  for (let attempt = 0; attempt < count; attempt += 1) {
    result = checkChallengeCode(result.challenge, buildInput(now, { codeHash: "wrong" }));
  }
  return result;
}

const newChallenge = startChallenge(undefined, buildInput(0));

test("a code expires after 5 minutes", () => {
  expect(getThrownCode(() => checkChallengeCode(newChallenge, buildInput(5 * MINUTE)))).toBe(
    "code-expired",
  );
});

test("a code works once", () => {
  const { challenge } = checkChallengeCode(newChallenge, buildInput(1));
  expect(getThrownCode(() => checkChallengeCode(challenge, buildInput(2)))).toBe(
    "challenge-expired",
  );
});

test("a code needs the id of its challenge", () => {
  expect(
    getThrownCode(() =>
      checkChallengeCode(newChallenge, buildInput(1, { challengeHash: "other" })),
    ),
  ).toBe("challenge-expired");
});

test.each([
  [29_999, "resend-too-soon"],
  [30_000, null],
])("the refusal of a resend after %i ms is %s", (now, expected) => {
  expect(getThrownCode(() => replaceChallengeCode(newChallenge, buildInput(now)))).toBe(expected);
});

test.each([
  [4, "wrong-code"],
  [5, "code-locked"],
])("wrong code number %i is refused with %s", (count, expected) => {
  expect(enterWrongCodes(count).refusal).toBe(expected);
});

test.each([checkChallengeCode, replaceChallengeCode, startChallenge])(
  "the lockout blocks $name",
  (attempt) => {
    const { challenge } = enterWrongCodes(5);
    expect(getThrownCode(() => attempt(challenge, buildInput(6 * MINUTE - 1)))).toBe("code-locked");
  },
);

test.each([replaceChallengeCode, startChallenge])(
  "$name keeps the count of wrong codes",
  (issueCode) => {
    const challenge = issueCode(enterWrongCodes(4).challenge, buildInput(MINUTE));
    expect(enterWrongCodes(1, challenge).refusal).toBe("code-locked");
  },
);

test("the end of the lockout resets the count", () => {
  const challenge = replaceChallengeCode(enterWrongCodes(5).challenge, buildInput(6 * MINUTE));
  expect(enterWrongCodes(4, challenge, 7 * MINUTE).refusal).toBe("wrong-code");
});

test("a right code resets the count", () => {
  expect(
    checkChallengeCode(enterWrongCodes(4).challenge, buildInput(MINUTE)).challenge.wrongCodeCount,
  ).toBe(0);
});
