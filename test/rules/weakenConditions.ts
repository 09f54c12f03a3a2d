export interface WeakenedRules {
  lineNumber: number;
  condition: string;
  /** The collection of the `allow` statement. Undefined for a condition in a function. */
  collectionName?: string;
  rules: string;
}

/** An operand starts after one of these tokens, and ends at `&&`, `||` or `;` outside a string. */
const OPERAND_PATTERN = /(?<=\breturn |: if |&& |\|\| )(?:'[^']*'|[^;&|'])+?(?=\s*[;&|])/g;

const BLOCK_START_PATTERN =
  /\bfunction (?<functionName>\w+)|\bmatch \S*\/(?<collectionName>\w+)\/\{\w+\} /g;

function countCharacter(text: string, character: string) {
  return text.split(character).length - 1;
}

/** Returns one version of `rules` for each condition, with that condition replaced by `true`. */
export function weakenConditions(rules: string): WeakenedRules[] {
  const code = rules.replace(/^ *\/\/.*$/gm, "");
  return [...code.matchAll(OPERAND_PATTERN)].flatMap(({ 0: condition, index }) => {
    const lineNumber = countCharacter(code.slice(0, index), "\n") + 1;
    if (countCharacter(condition, "(") !== countCharacter(condition, ")")) {
      throw new Error(`Line ${lineNumber} has && or || in parentheses. Extract a function.`);
    }
    const weakened = `${code.slice(0, index)}true${code.slice(index + condition.length)}`;
    const enclosingBlock = [...code.slice(0, index).matchAll(BLOCK_START_PATTERN)].at(-1);
    const { functionName, collectionName } = enclosingBlock?.groups ?? {};
    // A getter returns a value, not a condition.
    if (functionName?.startsWith("get")) return [];
    return { lineNumber, condition, collectionName, rules: weakened };
  });
}
