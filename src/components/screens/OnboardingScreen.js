import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';

import { canDeliverReminders } from '../../services/reminders';
import { finishOnboarding } from '../../services/settings';
import { strings } from '../../utils/strings';
import { Shelf } from '../product/Shelf';
import { Button } from '../ui/Button';
import { Feature } from '../ui/Feature';
import { FormPage } from '../ui/FormPage';
import { Card, Stack } from '../ui/layout';
import { BelowStatusBar } from '../ui/Page';
import { Text } from '../ui/Text';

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
