import type { ReactNode } from 'react';

import { LoadFailureCard } from '@/components/progress/LoadFailureCard';
import { DataSection } from '@/components/settings/DataSection';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { TabScreen } from '@/components/ui/TabScreen';
import { useRecordStore } from '@/contexts/RecordsContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSettings } from '@/hooks/useSettings';
import { formatFixed } from '@/math/formatNumber';
import { catalog } from '@/services/catalog';
import { MAX_DECIMALS, MIN_DECIMALS } from '@/study/records/recordSchemas';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const ANGLE_UNIT_OPTIONS = [
  { value: 'radians', label: 'Radians' },
  { value: 'degrees', label: 'Degrees' },
] as const;

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const settings = useSettings();
  const decimalsStepper = (
    <Stepper
      noun="decimal places"
      value={settings.decimals}
      min={MIN_DECIMALS}
      max={MAX_DECIMALS}
      onChange={(decimals) => store.updateSettings({ decimals })}
    />
  );
  return (
    <TabScreen title="Settings" hasLoadFailureCard>
      <ScreenBody>
        <LoadFailureCard />
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            selected={settings.theme}
            onSelect={(theme) => store.updateSettings({ theme })}
          />
        </Section>
        <Section title="Angle unit" hint="For angle sliders in visualizers">
          <SegmentedControl
            label="Angle unit"
            options={ANGLE_UNIT_OPTIONS}
            selected={settings.angleUnit}
            onSelect={(angleUnit) => store.updateSettings({ angleUnit })}
          />
        </Section>
        <Section
          title="Decimal places"
          hint={`Pi shows as ${formatFixed(Math.PI, settings.decimals)}`}
          trailing={decimalsStepper}
        />
        <DataSection />
        <Section title="About">
          <ListRow
            title="About content"
            subtitle={`Content pack ${catalog.version}`}
            leading={<Icon name="information-circle-outline" color="accent" />}
            onPress={() => navigation.navigate('AboutContent')}
          />
        </Section>
      </ScreenBody>
    </TabScreen>
  );
}
