import { Alert } from "react-native";

import { confirmAction } from "../confirmAction";

const CONFIRMATION = {
  title: "Delete the game?",
  message: "Its scores will be removed.",
  confirmLabel: "Delete",
  isDestructive: true,
};

const showAlert = jest.spyOn(Alert, "alert").mockImplementation(() => {});

function openDialog(confirmation = CONFIRMATION) {
  const result = confirmAction(confirmation);
  const [title, message, [cancelButton, confirmButton], options] = showAlert.mock.lastCall;
  return { result, title, message, cancelButton, confirmButton, options };
}

describe("confirmAction", () => {
  it("shows the title, the message and both buttons", () => {
    expect(openDialog()).toMatchObject({
      title: "Delete the game?",
      message: "Its scores will be removed.",
      cancelButton: { text: "Cancel", style: "cancel" },
      confirmButton: { text: "Delete", style: "destructive" },
    });
  });

  it("uses the default style for an action that is not destructive", () => {
    const { confirmButton } = openDialog({ ...CONFIRMATION, isDestructive: false });

    expect(confirmButton.style).toBe("default");
  });

  it("resolves to true when the user confirms", async () => {
    const { result, confirmButton } = openDialog();

    confirmButton.onPress();

    await expect(result).resolves.toBe(true);
  });

  it("resolves to false when the user cancels", async () => {
    const { result, cancelButton } = openDialog();

    cancelButton.onPress();

    await expect(result).resolves.toBe(false);
  });

  it("resolves to false when the user dismisses the dialog", async () => {
    const { result, options } = openDialog();

    options.onDismiss();

    await expect(result).resolves.toBe(false);
  });
});
