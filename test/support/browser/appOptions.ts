import { getLoopbackUrl } from "../../../dev/addresses";
import { ports } from "../environment";

/** The browser context options of each app. */
export const APP_OPTIONS = {
  phone: { baseURL: getLoopbackUrl(ports.phone), viewport: { width: 390, height: 844 } },
  office: { baseURL: getLoopbackUrl(ports.office), viewport: { width: 1280, height: 800 } },
};
