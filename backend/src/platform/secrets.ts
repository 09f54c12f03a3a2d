import { createHash, randomBytes } from "node:crypto";

/** Returns 256 random bits as 43 URL-safe characters. */
export function generateSecretToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashText(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}
