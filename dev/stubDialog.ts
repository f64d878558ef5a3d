const DIALOG_ID = "stub-dialog";

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Shows the `text` and `html` that a phone's system dialog would have received. */
export function showStubDialog(title: string, text: string, html?: string): void {
  document.getElementById(DIALOG_ID)?.remove();
  const dialog = createElement("dialog", { id: DIALOG_ID, ariaLabel: title, open: true });
  dialog.append(
    createElement("strong", { textContent: title }),
    createElement("p", { textContent: text }),
    ...(html === undefined ? [] : [createElement("iframe", { title, srcdoc: html })]),
    createElement("button", { textContent: "Dismiss", onclick: () => dialog.remove() }),
  );
  document.body.append(dialog);
}
