import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { createRefetchingTransport, refetchQueries } from "./refetchQueries";

let storedHours;
let queryClient;
let observer;

beforeEach(() => {
  storedHours = 4;
  queryClient = new QueryClient();
  observer = new QueryObserver(queryClient, {
    queryKey: ["hours"],
    // Reads at once and replies later, like a server.
    queryFn: () => new Promise((resolve) => setTimeout(resolve, 0, storedHours)),
  });
  observer.subscribe(() => undefined);
});

afterEach(() => {
  observer.destroy();
  queryClient.clear();
});

test("a first fetch that began before the change is restarted", async () => {
  storedHours = 6;

  await refetchQueries(queryClient);

  expect(observer.getCurrentResult().data).toBe(6);
});

test("a member's entry counts as saved only once the queries hold it", async () => {
  await observer.refetch();
  const saveMemberEntry = async (_companyId, entry) => (storedHours = entry.hours);
  const transport = createRefetchingTransport({ saveMemberEntry }, queryClient);

  await transport.saveMemberEntry("company", { hours: 6 });

  expect(observer.getCurrentResult().data).toBe(6);
});
