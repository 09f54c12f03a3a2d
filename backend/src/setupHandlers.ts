import { saveAccount } from "./catalog/saveAccount";
import { saveHoliday } from "./catalog/saveHoliday";
import { saveLeaveType } from "./catalog/saveLeaveType";
import { saveProject } from "./catalog/saveProject";
import { createCompany } from "./company/createCompany";
import { disableTwoStep, enableTwoStep, sendTwoStepTestCode } from "./company/twoStepRule";
import { updateCompany } from "./company/updateCompany";
import { addPerson } from "./people/addPerson";
import { addBalanceAdjustment, setPersonAllowance } from "./people/allowances";
import { sendInvitations } from "./people/invitations";
import { moveTeam } from "./people/moveTeam";
import { setPersonActive, setPersonSchedules, updatePerson } from "./people/updatePerson";
import { changePeriodSettings, previewPeriodChange } from "./periods/changePeriodSettings";
import type { Handlers } from "./platform/handlers";

export const setupHandlers: Handlers<"setup"> = {
  createCompany,
  updateCompany,
  previewPeriodChange,
  changePeriodSettings,
  sendTwoStepTestCode,
  enableTwoStep,
  disableTwoStep,
  addPerson,
  updatePerson,
  setPersonActive,
  sendInvitations,
  moveTeam,
  setPersonSchedules,
  setPersonAllowance,
  addBalanceAdjustment,
  saveAccount,
  saveProject,
  saveLeaveType,
  saveHoliday,
};
