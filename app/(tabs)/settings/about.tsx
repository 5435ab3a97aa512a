import Constants from 'expo-constants';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandHeader } from '@/components/ui/BrandHeader';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { rowStyles } from '@/components/ui/rowStyles';
import { RowText } from '@/components/ui/RowText';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { CREDITS } from '@/services/content/credits';

const STATEMENTS = ['privacy', 'content'] as const;

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('about.title') }} />
      {/* The screen has no control, so a keyboard needs the scroll view itself to be focusable. */}
      <ScrollScreen tabIndex={0}>
        <BrandHeader
          title="Kotoeki"
          subtitle={t('about.version', { version: Constants.expoConfig?.version })}
        />
        {STATEMENTS.map((name) => (
          <Section key={name} title={t(`about.${name}`)}>
            <Panel>
              <AppText>{t(`about.${name}Text`)}</AppText>
            </Panel>
          </Section>
        ))}
        <Section title={t('about.sources')}>
          <RowGroup>
            {CREDITS.map(({ usage, notice }) => (
              <View key={usage} style={rowStyles.row}>
                <RowText title={t(`about.uses.${usage}`)} subtitle={notice} />
              </View>
            ))}
          </RowGroup>
        </Section>
      </ScrollScreen>
    </>
  );
}
