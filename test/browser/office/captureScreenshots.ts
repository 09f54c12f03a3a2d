import { defineScreenshotTests } from "../../support/browser";
import { OFFICE_TOUR_SUITE } from "./tourSuite";

defineScreenshotTests(OFFICE_TOUR_SUITE);
