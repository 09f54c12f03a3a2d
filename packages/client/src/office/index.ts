// A separate entry, because Metro would otherwise bundle Firestore Lite into the phone app.
export * from "./fetchCollection";
export * from "./fetchCompany";
export * from "./officeClient";
export * from "./refreshCollection";
