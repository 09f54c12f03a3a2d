/** The `demo-` prefix stops the Firebase CLI and SDKs from contacting a live project. */
export const PROJECT_ID = "demo-hourtide";
export const API_KEY = "demo-api-key";
export const LOOPBACK_HOST = "127.0.0.1";

/** The first port of `npm run dev`. */
export const DEV_PORT_BASE = 5173;

export type AppName = "phone" | "office";

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export interface StackPorts extends EmulatorPorts, Record<AppName, number> {
  mailbox: number;
  control: number;
  hub: number;
  logging: number;
  firestoreWebsocket: number;
  eventarc: number;
  tasks: number;
}

/** One stack uses 12 consecutive ports, starting at `portBase`. */
export function getStackPorts(portBase: number): StackPorts {
  return {
    phone: portBase,
    office: portBase + 1,
    auth: portBase + 2,
    firestore: portBase + 3,
    functions: portBase + 4,
    mailbox: portBase + 5,
    control: portBase + 6,
    hub: portBase + 7,
    logging: portBase + 8,
    firestoreWebsocket: portBase + 9,
    eventarc: portBase + 10,
    tasks: portBase + 11,
  };
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
