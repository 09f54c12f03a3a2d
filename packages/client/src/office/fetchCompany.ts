import { companySchema, type Company } from "@hourtide/domain";
import { doc } from "firebase/firestore/lite";
import { fetchLiteDocument } from "./liteDocuments";
import type { OfficeClient } from "./officeClient";

export function fetchCompany(client: OfficeClient, companyId: string): Promise<Company> {
  return fetchLiteDocument(companySchema, doc(client.liteFirestore, "companies", companyId));
}
