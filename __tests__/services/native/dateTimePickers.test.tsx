import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import DialogDateTimePicker from "../../../src/services/native/DialogDateTimePicker";
import InlineDateTimePicker from "../../../src/services/native/InlineDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: (props) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const onChange = jest.fn();
const onClose = jest.fn();
const PROPS = { value: "2027-03-14T02:30", isDark: false, onChange, onClose };

beforeEach(() => jest.clearAllMocks());

describe("InlineDateTimePicker", () => {
  beforeEach(() => render(<InlineDateTimePicker {...PROPS} />));

  test("shows the wall-clock time in UTC", () => {
    expect(screen.getByTestId("picker").props).toMatchObject({
      value: new Date("2027-03-14T02:30Z"),
      timeZoneName: "UTC",
    });
  });

  test("shows no time with isDateOnly", async () => {
    await screen.rerender(<InlineDateTimePicker {...PROPS} isDateOnly />);

    expect(screen.getByTestId("picker")).toHaveProp("mode", "date");
  });

  test("reports a selection and stays open", async () => {
    const date = new Date("2027-03-20T10:00Z");

    await fireEvent(screen.getByTestId("picker"), "valueChange", {}, date);

    expect(onChange).toHaveBeenCalledWith("2027-03-20T10:00");
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe("DialogDateTimePicker", () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const acceptDialog = (timestamp) =>
    act(() => getOpenDialog().onValueChange({}, new Date(timestamp)));

  beforeEach(() => render(<DialogDateTimePicker {...PROPS} />));

  test("opens a date dialog at the wall-clock time in UTC", () => {
    expect(getOpenDialog()).toMatchObject({
      mode: "date",
      value: new Date("2027-03-14T02:30Z"),
      timeZoneName: "UTC",
    });
  });

  test("opens a time dialog on the selected date", async () => {
    await acceptDialog("2027-03-20T02:30Z");

    expect(getOpenDialog()).toMatchObject({
      mode: "time",
      value: new Date("2027-03-20T02:30Z"),
    });
  });

  test("reports one value and closes after the time dialog", async () => {
    await acceptDialog("2027-03-20T02:30Z");
    await acceptDialog("2027-03-20T10:00Z");

    expect(onChange.mock.calls).toEqual([["2027-03-20T10:00"]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("skips the time dialog with isDateOnly", async () => {
    await screen.rerender(<DialogDateTimePicker {...PROPS} isDateOnly />);

    await acceptDialog("2027-03-20T02:30Z");

    expect(onChange.mock.calls).toEqual([["2027-03-20T02:30"]]);
  });

  test.each(["onDismiss", "onError"])(
    "closes with no change after %s of the date dialog",
    (callbackName) => {
      getOpenDialog()[callbackName]();

      expect(onChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalledTimes(1);
    },
  );

  test("discards the date when the time dialog is dismissed", async () => {
    await acceptDialog("2027-03-20T02:30Z");

    getOpenDialog().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("does not reopen the dialog when a callback changes", async () => {
    await screen.rerender(
      <DialogDateTimePicker {...PROPS} onClose={jest.fn()} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test("dismisses the dialog on unmount", async () => {
    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
});
