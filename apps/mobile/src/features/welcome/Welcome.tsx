import { acceptWelcome } from '@treatment-log/domain';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { VStack } from '@/components/Stacks';
import { Typography } from '@/components/Typography';
import { ErrorLine } from '@/components/ErrorLine';
import { ListRow } from '@/components/ListRow';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { TickBox } from '@/components/fields/TickBox';
import { currentZone } from '@/device/zone';
import { useSaving } from '@/hooks/use-saving';
import { RADIUS, SPACE } from '@/theme/tokens';

export function Welcome() {
  const { t } = useTranslation();
  const [adult, setAdult] = useState(false);
  const { busy, failure, save } = useSaving();
  const footer = (
    <>
      <TickBox label={t('welcome.adult')} value={adult} onChange={setAdult} />
      {failure && <ErrorLine message={failure} />}
      <PillButton
        title={t('welcome.continue')}
        disabled={!adult}
        busy={busy}
        onPress={() => save(acceptWelcome(currentZone()))}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <VStack gap="md" style={styles.hero}>
        <Image
          aria-hidden
          source={require('../../../assets/branding/icon.png')}
          style={styles.mark}
        />
        <Typography role="heading" variant="title" centered>
          {t('common.appName')}
        </Typography>
        <Typography tone="neutral" centered>
          {t('welcome.purpose')}
        </Typography>
      </VStack>
      <Panel variant="rows">
        <ListRow
          icon="school-outline"
          title={t('welcome.educational')}
          captions={[t('common.disclaimer')]}
        />
        <ListRow
          icon="lock-closed-outline"
          tone="success"
          title={t('welcome.private')}
          captions={[t('common.localStorage')]}
        />
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: SPACE.md, paddingTop: SPACE.xxl },
  mark: { borderRadius: RADIUS.card, height: 96, width: 96 },
});
