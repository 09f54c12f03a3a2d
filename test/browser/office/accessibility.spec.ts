import { defineAxeTests } from "../../support/browser";
import { OFFICE_TOUR_SUITE } from "./tourSuite";

defineAxeTests(OFFICE_TOUR_SUITE);
