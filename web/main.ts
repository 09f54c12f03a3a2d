import { connectToFirebase } from "@hourtide/client";
import { browserLocalPersistence } from "firebase/auth";
import { startApp } from "./src/startApp";

startApp(() => connectToFirebase(import.meta.env, browserLocalPersistence, "VITE_"));
