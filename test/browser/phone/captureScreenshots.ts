import { defineScreenshotTests } from "../../support/browser";
import { PHONE_TOUR_SUITE } from "./tourSuite";

defineScreenshotTests(PHONE_TOUR_SUITE);
