import { companySchema, type Company } from "@hourtide/domain";
import { getFirestore } from "firebase-admin/firestore";
import { parseSnapshot } from "./companyStore";

/** Runs `job` for every company. A failure stops no other company and is thrown at the end. */
export async function forEachCompany(job: (company: Company) => Promise<void>): Promise<void> {
  const errors: Error[] = [];
  for (const snapshot of (await getFirestore().collection("companies").get()).docs) {
    try {
      await job(parseSnapshot(companySchema, snapshot));
    } catch (cause) {
      errors.push(new Error(`The job failed for companyId ${snapshot.id}.`, { cause }));
    }
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `The job failed for ${errors.length} companies.`);
}
