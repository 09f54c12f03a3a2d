import "@fontsource-variable/figtree/index.css";
import { createOfficeClient, type OfficeConnection } from "@hourtide/client/office";
import { QueryClientProvider } from "@tanstack/react-query";
import { StrictMode, type ReactElement } from "react";
import { createRoot } from "react-dom/client";
import { createHashRouter } from "react-router";
import { RouterProvider } from "react-router/dom";
import { ClientContext } from "./hooks/useClient";
import { AuthCard } from "./layouts/AuthCard";
import { logUnexpectedError } from "./logUnexpectedError";
import { routes } from "./routes";
import { createQueryClient } from "./store/createQueryClient";
import "./styles.css";
import { Toaster } from "./ui/Toaster";

function createApp(connection: OfficeConnection): ReactElement {
  const client = createOfficeClient(connection);
  return (
    <StrictMode>
      <ClientContext value={client}>
        <QueryClientProvider client={createQueryClient(client.session)}>
          <RouterProvider router={createHashRouter(routes)} />
          <Toaster />
        </QueryClientProvider>
      </ClientContext>
    </StrictMode>
  );
}

/** Draws the back office into #root, or the message of the error that `connect` throws. */
export function startApp(connect: () => OfficeConnection): void {
  const container = document.getElementById("root");
  if (!container) throw new Error("index.html has no #root element.");
  const root = createRoot(container, { onCaughtError: logUnexpectedError });
  try {
    root.render(createApp(connect()));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    root.render(<AuthCard title="Hourtide is not set up yet" description={error.message} />);
  }
}
