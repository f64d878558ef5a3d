import { router } from "expo-router";
import type { ReactNode } from "react";

import { useGame } from "../../contexts/GameContext";
import { useSheetControls } from "../../contexts/SheetContext";
import { useColors } from "../../contexts/ThemeContext";
import { useReopenGame } from "../../hooks/useReopenGame";
import { useShareGame } from "../../hooks/useShareGame";
import { RowGroup } from "../card/RowGroup";
import { Icon, type IconName } from "../icon/Icon";
import { ActionRow } from "../list-row/ActionRow";
import { ScrollColumn } from "../scroll-column/ScrollColumn";

export function GameMenu(): ReactNode {
  const { id, status } = useGame();
  const { openSheet } = useSheetControls();
  const shareGame = useShareGame();
  const reopenGame = useReopenGame();

  return (
    <ScrollColumn>
      <RowGroup>
        <MenuItem
          icon="edit"
          label="Rename players"
          onSelect={() => openSheet({ name: "rename" })}
        />
        {status === "in_progress" && (
          <MenuItem
            icon="timer"
            label="Timer length"
            onSelect={() => openSheet({ name: "timerLength" })}
          />
        )}
        {status === "in_progress" && (
          <MenuItem
            icon="fullscreen"
            label="Table view"
            onSelect={() => router.navigate(`/game/${id}/fullscreen`)}
          />
        )}
        <MenuItem
          icon="dictionary"
          label="Dictionary"
          onSelect={() => openSheet({ name: "dictionary" })}
        />
      </RowGroup>
      <RowGroup>
        <MenuItem icon="message" label="Share as message" onSelect={() => shareGame("message")} />
        <MenuItem icon="mail" label="E-mail table" onSelect={() => shareGame("mail")} />
        <MenuItem icon="print" label="Print" onSelect={() => shareGame("print")} />
        <MenuItem
          icon="document"
          label="Preview score sheet"
          onSelect={() => router.navigate(`/game/${id}/share`)}
        />
      </RowGroup>
      <RowGroup>
        {status === "finished" ? (
          <MenuItem icon="reopen" label="Reopen game" onSelect={reopenGame} />
        ) : (
          <MenuItem
            icon="finish"
            label="Finish game"
            onSelect={() => openSheet({ name: "finish" })}
          />
        )}
      </RowGroup>
    </ScrollColumn>
  );
}

type MenuItemProps = { icon: IconName; label: string; onSelect: () => void };

/** Calls `onSelect` after the menu has closed. */
function MenuItem({ icon, label, onSelect }: MenuItemProps): ReactNode {
  const { accent } = useColors();
  const { closeSheet } = useSheetControls();
  return (
    <ActionRow
      label={label}
      leading={<Icon name={icon} color={accent} size={24} />}
      onPress={() => closeSheet(onSelect)}
    />
  );
}
