import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER, LIST_ROW_HEIGHT, SMALL_GAP } from "../../constants/spacing";
import { replaceAt } from "../../domain/arrays";
import type { GameNames } from "../../domain/game";
import { getFallbackName, resolveGameNames, validateGameNames } from "../../domain/names";
import { RowGroup } from "../card/RowGroup";
import { Section } from "../card/Section";
import { PlayerTile } from "../letter-tile/PlayerTile";
import { ErrorText } from "../text/ErrorText";
import { TextField, type TextFieldHandle, type TextFieldProps } from "./TextField";

export type GameNameFieldsHandle = {
  /** Returns true if every field is valid. Otherwise focuses the first invalid field. */
  validateFields: () => boolean;
};

type GameNameFieldsProps = {
  names: GameNames;
  onChange: (names: GameNames) => void;
  ref: Ref<GameNameFieldsHandle>;
  /** Shown between the player names and the title. */
  children?: ReactNode;
};

/** The player name fields and the title field. Return moves to the next field. */
export function GameNameFields({ names, onChange, ref, children }: GameNameFieldsProps): ReactNode {
  const fieldsRef = useRef<(TextFieldHandle | null)[]>([]);
  const errors = validateGameNames(names);
  const titleIndex = names.playerNames.length;

  useImperativeHandle(ref, () => ({
    validateFields: () => {
      const invalidIndex = [...errors.playerNames, errors.title].findIndex(Boolean);
      fieldsRef.current[invalidIndex]?.focus();
      return invalidIndex === -1;
    },
  }));

  return (
    <>
      <RowGroup>
        {resolveGameNames(names).playerNames.map((resolvedName, seat) => (
          <FieldRow
            key={seat}
            ref={(field) => {
              fieldsRef.current[seat] = field;
            }}
            leading={<PlayerTile name={resolvedName} seat={seat} />}
            accessibleName={`${getFallbackName(seat)} name`}
            placeholder={getFallbackName(seat)}
            value={names.playerNames[seat]}
            errorMessage={errors.playerNames[seat]}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={(text) =>
              onChange({ ...names, playerNames: replaceAt(names.playerNames, seat, text) })
            }
            onSubmitEditing={() => fieldsRef.current[seat + 1]?.focus()}
          />
        ))}
      </RowGroup>
      {children}
      <Section title="Title">
        <RowGroup>
          <FieldRow
            ref={(field) => {
              fieldsRef.current[titleIndex] = field;
            }}
            accessibleName="Game title"
            placeholder="Optional, like “Sunday game”"
            value={names.title}
            errorMessage={errors.title}
            returnKeyType="done"
            onChangeText={(title) => onChange({ ...names, title })}
          />
        </RowGroup>
      </Section>
    </>
  );
}

type FieldRowProps = TextFieldProps & { leading?: ReactNode; errorMessage: string | null };

function FieldRow({ leading, errorMessage, ...fieldProps }: FieldRowProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.inputRow}>
        {leading}
        <TextField style={styles.input} {...fieldProps} />
      </View>
      {errorMessage !== null && <ErrorText style={styles.error}>{errorMessage}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER },
  inputRow: { flexDirection: "row", alignItems: "center", gap: GAP },
  input: { minHeight: LIST_ROW_HEIGHT },
  error: { paddingBottom: SMALL_GAP },
});
