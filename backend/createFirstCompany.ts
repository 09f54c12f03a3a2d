// The operator's command. It creates a company with its first administrator and prints that
// person's set-password link. It signs in with Application Default Credentials.
import { randomUUID } from "node:crypto";
import { parseArgs } from "node:util";
import { emailSchema, getDateInZone, nameSchema, newCompanySchema } from "@hourtide/domain";
import { initializeApp } from "firebase-admin/app";
import { z } from "zod";
import { createPasswordLink } from "./src/auth/passwordLinks";
import { findUserByEmail } from "./src/auth/users";
import { initializeCompany } from "./src/company/createCompany";

const USAGE = `Usage: npm run create-company -- --project <Firebase project id> --back-office-url <URL>
  --name <company name> --time-zone <IANA zone> --admin-name <name> --admin-email <address>
  [--period-type week|biweek|month] [--week-start 0-6, Sunday is 0] [--first-date YYYY-MM-DD]`;

const { name, timeZone, periodType, weekStart, firstDate } = newCompanySchema.shape;
const optionsSchema = z.object({
  project: z.string().min(1),
  "back-office-url": z.url({ protocol: /^https?$/ }),
  name,
  "time-zone": timeZone,
  "admin-name": nameSchema,
  "admin-email": emailSchema,
  "period-type": periodType.default("week"),
  "week-start": z.coerce.number().pipe(weekStart).default(1),
  "first-date": firstDate.optional(),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const optionNames = Object.keys(optionsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(
      optionNames.map((optionName) => [optionName, { type: "string" } as const]),
    ),
  });
  const result = optionsSchema.safeParse(values, {
    error: ({ input }) => (input === undefined ? "This option is required." : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `--${path.join(".")}: ${message}`,
  );
  throw new Error(`${problems.join("\n")}\n\n${USAGE}`);
}

async function createFirstCompany(): Promise<void> {
  const options = parseOptions();
  initializeApp({ projectId: options.project });
  const company = {
    name: options.name,
    timeZone: options["time-zone"],
    periodType: options["period-type"],
    weekStart: options["week-start"],
    firstDate: options["first-date"] ?? getDateInZone(Date.now(), options["time-zone"]),
  };
  const email = options["admin-email"];
  await initializeCompany(
    randomUUID(),
    company,
    { email, displayName: options["admin-name"] },
    Date,
  );

  const user = await findUserByEmail(email);
  if (!user) throw new Error(`No user with email ${email} exists after the company was created.`);
  const link = await createPasswordLink(user.id, "invitation", options["back-office-url"], Date);
  console.log(
    `Created ${company.name}. This link sets the password of ${email}, once, within 7 days:\n${link}`,
  );
}

try {
  if (process.argv.includes("--help")) console.log(USAGE);
  else await createFirstCompany();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
