import type { ReactNode } from "react";

import dictionaryNotices from "../../assets/dictionary/notices.json";
import fontNotices from "../../assets/licenses/fontNotices.json";
import { Card } from "../../components/card/Card";
import { RowGroup } from "../../components/card/RowGroup";
import { Section } from "../../components/card/Section";
import { LicenseRow } from "../../components/licenses/LicenseRow";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScrollColumn } from "../../components/scroll-column/ScrollColumn";
import { AppText } from "../../components/text/AppText";

const NOTICE_SECTIONS = [
  { title: "Words and definitions", notices: dictionaryNotices },
  { title: "Fonts", notices: fontNotices },
];

export default function LicensesScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Word list and licenses" />
      <ScrollColumn>
        <Card>
          <AppText variant="title">This is not an official tournament list</AppText>
          <AppText color="textMuted">
            Tallyword’s words, in US and UK spellings, come from the open sources below. A club or
            tournament may accept different words, so agree on your list before you play.
          </AppText>
        </Card>
        {NOTICE_SECTIONS.map(({ title, notices }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {notices.map((notice) => (
                <LicenseRow key={notice.name} {...notice} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollColumn>
    </Screen>
  );
}
