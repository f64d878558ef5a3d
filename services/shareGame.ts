import type { Game } from "../domain/game";
import { summarizeGame } from "../domain/gameSummary";
import { getScoreTable } from "../domain/scoreTable";
import { renderMailHtml, renderPrintHtml } from "../domain/scoreTableHtml";
import { formatMailSubject, formatScoreMessage, renderScoreTableText } from "../domain/shareText";
import type { ShareServices } from "./shareServices";
import { hideToast, showToast } from "./toast";

async function sendMessage(game: Game, services: ShareServices): Promise<void> {
  const text = formatScoreMessage(summarizeGame(game));
  if ((await services.composeSms(text)) === "unavailable") {
    await services.shareText(text);
  }
}

async function sendMail(game: Game, services: ShareServices): Promise<void> {
  const table = getScoreTable(game);
  const content = {
    subject: formatMailSubject(table),
    htmlBody: renderMailHtml(table),
    textBody: renderScoreTableText(table),
    attachmentHtml: renderPrintHtml(table),
  };
  if ((await services.composeMail(content)) === "unavailable") {
    showToast({ kind: "error", message: "Mail is not available" });
    await services.sharePdf(content.attachmentHtml);
  }
}

function printGame(game: Game, services: ShareServices): Promise<void> {
  return services.printHtml(renderPrintHtml(getScoreTable(game)));
}

const SHARE_METHODS = {
  message: { openDialog: sendMessage, errorMessage: "Couldn’t share the scores" },
  mail: { openDialog: sendMail, errorMessage: "Couldn’t share the table" },
  print: { openDialog: printGame, errorMessage: "Couldn’t print the score sheet" },
};

export type ShareMethod = keyof typeof SHARE_METHODS;

/** Opens the system dialog of `method`. A failure shows a toast instead of rejecting. */
export async function shareGame(
  game: Game,
  method: ShareMethod,
  services: ShareServices,
): Promise<void> {
  const { openDialog, errorMessage } = SHARE_METHODS[method];
  hideToast();
  await openDialog(game, services).catch(() => showToast({ kind: "error", message: errorMessage }));
}
