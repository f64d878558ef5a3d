import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RowGroup } from "../../components/card/RowGroup";
import { Section } from "../../components/card/Section";
import { ActionRow } from "../../components/list-row/ActionRow";
import { SwitchRow } from "../../components/list-row/SwitchRow";
import { TimerLengthRow } from "../../components/list-row/TimerLengthRow";
import { ValueRow } from "../../components/list-row/ValueRow";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScrollColumn } from "../../components/scroll-column/ScrollColumn";
import {
  type Segment,
  SegmentedControl,
} from "../../components/segmented-control/SegmentedControl";
import { AppText } from "../../components/text/AppText";
import { GUTTER } from "../../constants/spacing";
import { useSettings } from "../../contexts/SettingsContext";
import type { ThemePreference } from "../../domain/settings";
import { version } from "../../package.json";

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export default function SettingsScreen(): ReactNode {
  const { settings, updateSettings } = useSettings();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollColumn>
        <Section title="Theme">
          <SegmentedControl
            accessibleName="Theme"
            segments={THEME_SEGMENTS}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Section>
        <Section title="Timer">
          <RowGroup>
            <TimerLengthRow
              label="Default length"
              seconds={settings.defaultTimerSeconds}
              onChange={(defaultTimerSeconds) => updateSettings({ defaultTimerSeconds })}
            />
            <SwitchRow
              label="Reset for each player"
              caption="After their points are entered"
              value={settings.resetTimerOnAdvance}
              onChange={(resetTimerOnAdvance) => updateSettings({ resetTimerOnAdvance })}
            />
            <SwitchRow
              label="Alert sound"
              value={settings.sound}
              onChange={(sound) => updateSettings({ sound })}
            />
            <SwitchRow
              label="Haptics"
              value={settings.haptics}
              onChange={(haptics) => updateSettings({ haptics })}
            />
          </RowGroup>
        </Section>
        <Section title="About">
          <RowGroup>
            <AppText color="textMuted" style={styles.about}>
              Tallyword is an independent companion for word games, with no tie to any game
              publisher. It collects no data: your games stay on this device.
            </AppText>
            <ActionRow
              label="Word list and licenses"
              hasChevron
              onPress={() => router.navigate("/settings/licenses")}
            />
            <ValueRow label="Version" value={version} />
          </RowGroup>
        </Section>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { padding: GUTTER, fontSize: 15, lineHeight: 22 },
});
