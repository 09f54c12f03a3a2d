import {
  getCallableName,
  type OperationName,
  type OperationReply,
  type OperationRequest,
} from "@hourtide/domain";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRefresh } from "./companyData";
import { useClient } from "./useClient";

const ACTIVITY_CALLABLE_NAMES = ["staff", "reports"];

/** Calls an operation. The mutation settles once the data on screen shows its result. */
export function useOperation<Name extends OperationName>(
  operationName: Name,
): UseMutationResult<OperationReply<Name>, Error, OperationRequest<Name>> {
  const client = useClient();
  const refresh = useRefresh();
  const scope = ACTIVITY_CALLABLE_NAMES.includes(getCallableName(operationName))
    ? "activity"
    : undefined;
  return useMutation({
    mutationFn: (request) => client.callOperation(operationName, request),
    onSuccess: () => refresh(scope),
    // A refusal often means that the data on screen is stale. Its message does not wait for the read.
    onError: () => void refresh(scope),
  });
}
