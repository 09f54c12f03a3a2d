import { HOURS_TOURS } from "./hoursTours";
import { defineAxeTests } from "./tours";

defineAxeTests(HOURS_TOURS);
