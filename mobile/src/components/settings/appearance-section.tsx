import type { ReactNode } from 'react';

import { Segments } from '@/components/kit/choices';
import { Section } from '@/components/kit/setting-rows';
import { t } from '@/lib/text';
import { chooseTheme, THEME_CHOICES, useAppearance } from '@/stores/appearance';

export function AppearanceSection(): ReactNode {
  const theme = useAppearance((state) => state.theme);
  const options = THEME_CHOICES.map((value) => ({ value, label: t(`account.theme.${value}`) }));
  return (
    <Section caption={t('account.appearance')}>
      <Segments label={t('account.appearance')} options={options} value={theme} onChange={chooseTheme} />
    </Section>
  );
}
