import { LEAVE_TOURS } from "./leaveTours";
import { defineAxeTests } from "./tours";

defineAxeTests(LEAVE_TOURS);
