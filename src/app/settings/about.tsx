import { CREDITS, DATA_FLOWS } from '@/components/about/about-content';
import { AboutHero } from '@/components/about/AboutHero';
import { DataFlowRow } from '@/components/about/DataFlowRow';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { openLink } from '@/services/links';
import { useAction } from '@/state/actions';

export default function AboutScreen() {
  const [openUrl] = useAction(openLink);
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <ScrollBody>
        <AboutHero />
        <SectionHeader title="What leaves your phone" />
        <RowGroup>
          {DATA_FLOWS.map((dataFlow) => (
            <DataFlowRow key={dataFlow.title} {...dataFlow} />
          ))}
        </RowGroup>
        <SectionHeader title="Credits" />
        <RowGroup>
          {CREDITS.map(({ title, subtitle, url }) => (
            <ListRow key={url} title={title} subtitle={subtitle} onPress={() => openUrl(url)} />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
