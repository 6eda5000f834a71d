import { Alert, Platform } from "react-native";

const TITLE = "Development store";
const MESSAGE = "Nothing is charged. How should this purchase end?";
const OUTCOMES = ["Succeed", "Fail", "Cancel"] as const;

type PurchaseOutcome = (typeof OUTCOMES)[number];

function promptOnPhone(): Promise<PurchaseOutcome> {
  return new Promise((resolve) => {
    const buttons = OUTCOMES.map((text) => ({ text, onPress: () => resolve(text) }));
    Alert.alert(TITLE, MESSAGE, buttons);
  });
}

/** react-native-web does not implement `Alert`. */
function promptInBrowser(): Promise<PurchaseOutcome> {
  const dialog = document.body.appendChild(document.createElement("dialog"));
  dialog.ariaLabel = TITLE;
  dialog.style.cssText = "font: 16px system-ui; border: 0; border-radius: 16px; width: 250px";
  dialog.appendChild(document.createElement("h3")).textContent = TITLE;
  dialog.appendChild(document.createElement("p")).textContent = MESSAGE;
  for (const outcome of OUTCOMES) {
    const button = dialog.appendChild(document.createElement("button"));
    button.textContent = outcome;
    button.style.cssText = "font: inherit; width: 100%; min-height: 44px; margin-top: 8px";
    button.onclick = () => dialog.close(outcome);
  }
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(OUTCOMES.find((outcome) => outcome === dialog.returnValue) ?? "Cancel");
    };
  });
}

export const promptForOutcome = Platform.OS === "web" ? promptInBrowser : promptOnPhone;
