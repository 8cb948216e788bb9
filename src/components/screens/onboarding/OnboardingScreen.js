import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';

import { Shelf } from '@/components/product/Shelf';
import { Button } from '@/components/ui/Button';
import { Feature } from '@/components/ui/Feature';
import { FormPage } from '@/components/ui/FormPage';
import { Card, Stack } from '@/components/ui/layout';
import { BelowStatusBar } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { canDeliverReminders } from '@/services/actions/reminders';
import { finishOnboarding } from '@/services/actions/settings';
import { strings } from '@/utils/locale/en';

const words = strings.onboarding;
const CENTRED = /** @type {const} */ ({ flexGrow: 1, justifyContent: 'center' });

export function OnboardingScreen() {
  const footer = (
    <>
      <Text preset="small" color="muted" align="center">
        {canDeliverReminders ? words.permission : strings.reminders.phoneOnly}
      </Text>
      <Button label={words.continue} onPress={finishOnboarding} />
    </>
  );
  return (
    <BelowStatusBar>
      <FormPage footer={footer}>
        <Stack gap="xl" style={CENTRED}>
          <Shelf />
          <Stack gap="sm">
            <Text role="heading" preset="display" align="center">
              {words.title}
            </Text>
            <Text color="muted" align="center">
              {words.intro}
            </Text>
          </Stack>
          <Card gap="lg">
            <Feature glyph={Bell} title={words.remindersTitle} message={words.reminders} />
            <Feature glyph={CalendarDays} title={words.summaryTitle} message={words.summary} />
            <Feature glyph={Lock} title={words.privateTitle} message={words.private} />
          </Card>
        </Stack>
      </FormPage>
    </BelowStatusBar>
  );
}
