import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceContext } from "../src/device/deviceContext";
import { Button } from "../src/ui/Button";

const device = { playHaptic: () => undefined };

function SaveButton(props) {
  return (
    <DeviceContext value={device}>
      <Button label="Save" onPress={() => undefined} {...props} />
    </DeviceContext>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a loading button ignores presses before its spinner shows", () => {
  const onPress = jest.fn();
  render(<SaveButton onPress={onPress} />);
  fireEvent.press(screen.getByRole("button"));
  screen.rerender(<SaveButton onPress={onPress} loading />);
  fireEvent.press(screen.getByRole("button"));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a loading button turns busy only when the wait lasts", () => {
  render(<SaveButton loading />);
  expect(screen.getByRole("button")).not.toBeBusy();
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByRole("button")).toBeBusy();
});

test("a second wait starts without the first one's spinner", () => {
  render(<SaveButton loading />);
  act(() => jest.runOnlyPendingTimers());
  screen.rerender(<SaveButton />);
  screen.rerender(<SaveButton loading />);
  expect(screen.getByRole("button")).not.toBeBusy();
});
