import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { styled } from 'styled-components/native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Feature } from '@/components/ui/Feature';
import { Stack, Wrap } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useBusy } from '@/components/ui/useBusy';
import { useLocale } from '@/components/ui/useLocale';
import { loadPlans, restorePurchases, subscribe } from '@/services/pro/subscription';
import { switchSync } from '@/services/pro/syncing';
import { useProStore } from '@/services/state/pro';
import { PlanChoice } from './PlanChoice';

/** @import { Plan } from '@/services/pro/subscription' */

const Links = styled(Wrap)`
  justify-content: center;
`;

/** @param {{ isBusy: boolean, onSubscribe: (plan: Plan) => void }} props */
function Offer({ isBusy, onSubscribe }) {
  const { words, format } = useLocale();
  const [loaded, setLoaded] = useState(
    /** @type {Awaited<ReturnType<typeof loadPlans>> | null} */ (null),
  );
  const [picked, setPicked] = useState(/** @type {Plan | null} */ (null));
  useEffect(() => {
    if (!loaded) loadPlans().then(setLoaded);
  }, [loaded]);

  if (!loaded) return <Spinner />;
  if (!loaded.ok || loaded.value.length === 0) {
    return (
      <Banner
        glyph={CloudOff}
        tone="caution"
        message={loaded.ok ? words.pro.noPlans : format.message(loaded.message)}
        actions={[{ label: words.actions.retry, onPress: () => setLoaded(null) }]}
      />
    );
  }
  const chosen = picked ?? loaded.value[0];
  return (
    <Stack gap="lg">
      <PlanChoice plans={loaded.value} chosen={chosen} onChoose={setPicked} />
      <Button
        label={isBusy ? words.pro.waiting : words.pro.subscribe}
        aria-busy={isBusy}
        onPress={() => onSubscribe(chosen)}
      />
    </Stack>
  );
}

/** @param {{ links: { terms: string, privacy: string } }} props */
export function Paywall({ links }) {
  const { words } = useLocale();
  const navigation = useNavigation();
  const [isBusy, run] = useBusy();
  const isPro = useProStore((state) => state.isPro);

  // Also when Pro comes by itself, as an approved payment does.
  useEffect(() => {
    if (isPro && navigation.isFocused()) navigation.goBack();
  }, [isPro, navigation]);

  /** @param {() => Promise<boolean>} getPro */
  const unlock = (getPro) => run(async () => (await getPro()) && switchSync(true));

  return (
    <Page>
      <Stack gap="xs">
        <Text role="heading" preset="title" align="center">
          {words.pro.headline}
        </Text>
        <Text color="muted" align="center">
          {words.pro.intro}
        </Text>
      </Stack>
      <Stack gap="lg">
        <Feature glyph={CloudCheck} title={words.pro.backupTitle} message={words.pro.backup} />
        <Feature glyph={TabletSmartphone} title={words.pro.syncTitle} message={words.pro.sync} />
      </Stack>
      <Offer isBusy={isBusy} onSubscribe={(plan) => unlock(() => subscribe(plan))} />
      <Stack gap="sm">
        <Button
          preset="secondary"
          label={words.pro.restore}
          onPress={() => unlock(restorePurchases)}
        />
        <Text preset="small" color="muted" align="center">
          {words.pro.renewal}
        </Text>
        <Links>
          {
            /** @type {const} */ (['terms', 'privacy']).map((link) => (
              <Button
                key={link}
                role="link"
                preset="plain"
                label={words.pro[link]}
                onPress={() => Linking.openURL(links[link])}
              />
            ))
          }
        </Links>
      </Stack>
    </Page>
  );
}
