import { defineAxeTests } from "../../support/browser";
import { PHONE_TOUR_SUITE } from "./tourSuite";

defineAxeTests(PHONE_TOUR_SUITE);
