import { connectToFirebase } from "@hourtide/client";
import { AppRegistry } from "react-native";

jest.mock("@hourtide/client", () => ({ connectToFirebase: jest.fn() }));

test("the production entry registers the component that the native projects launch", () => {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

  require("../index");

  expect(connectToFirebase).toHaveBeenCalledTimes(1);
  expect(registerComponent).toHaveBeenCalledWith("Hourtide", expect.any(Function));
});
