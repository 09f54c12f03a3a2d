import { connectToFirebase } from "@hourtide/client";
import { createOfficeConnection } from "@hourtide/client/office";
import { browserLocalPersistence } from "firebase/auth";
import { startApp } from "./src/startApp";

startApp(() =>
  createOfficeConnection(connectToFirebase(import.meta.env, browserLocalPersistence, "VITE_")),
);
