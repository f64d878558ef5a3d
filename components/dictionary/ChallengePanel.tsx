import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { parseWordList } from "../../domain/words";
import { Button } from "../button/Button";
import { AppText } from "../text/AppText";
import { ErrorText } from "../text/ErrorText";
import { PlayVerdict } from "./PlayVerdict";
import { SearchField } from "./SearchField";

/** The distance from the field to the bottom of the button, with an error message between them. */
const BUTTON_CLEARANCE = 100;

type ChallengePanelProps = { text: string; onChangeText: (text: string) => void };

export function ChallengePanel({ text, onChangeText }: ChallengePanelProps): ReactNode {
  const [submission, setSubmission] = useState<ReturnType<typeof parseWordList> | null>(null);

  function changeText(newText: string): void {
    onChangeText(newText);
    setSubmission(null);
  }

  function checkPlay(): void {
    Keyboard.dismiss();
    setSubmission(submission ?? parseWordList(text));
  }

  return (
    <>
      <AppText variant="caption" color="textMuted" isCentered>
        Type every word of the play, with spaces between.
      </AppText>
      <SearchField
        accessibleName="Words in the play"
        placeholder="Words in the play"
        clearanceBelow={BUTTON_CLEARANCE}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={checkPlay}
      />
      {submission && submission.errorMessage !== null && (
        <ErrorText isCentered>{submission.errorMessage}</ErrorText>
      )}
      <Button label="Check play" onPress={checkPlay} />
      {submission && submission.errorMessage === null && <PlayVerdict words={submission.words} />}
    </>
  );
}
