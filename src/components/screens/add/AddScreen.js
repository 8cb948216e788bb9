import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';

import { Shelf } from '@/components/product/Shelf';
import { Banner } from '@/components/ui/Banner';
import { Feature } from '@/components/ui/Feature';
import { Card, Stack } from '@/components/ui/layout';
import { Page, PageTitle } from '@/components/ui/Page';
import { Tappable } from '@/components/ui/Tappable';
import { strings } from '@/utils/locale/en';

const WAYS = /** @type {const} */ ([
  { screen: 'Scan', glyph: ScanBarcode, title: strings.actions.scan, message: strings.add.scan },
  {
    screen: 'Form',
    glyph: PenLine,
    title: strings.actions.addManually,
    message: strings.add.manual,
  },
]);

/** @param {import('@/components/navigation/routes').TabProps<'Add'>} props */
export function AddScreen({ navigation }) {
  return (
    <Page>
      <PageTitle title={strings.add.title} />
      <Shelf />
      <Stack gap="md">
        {WAYS.map(({ screen, ...way }) => (
          <Tappable
            key={screen}
            aria-label={way.title}
            accessibilityHint={way.message}
            onPress={() => navigation.navigate(screen)}
          >
            <Card>
              <Feature {...way} />
            </Card>
          </Tappable>
        ))}
      </Stack>
      <Banner glyph={Info} tone="neutral" title={strings.add.paoTitle} message={strings.add.pao} />
    </Page>
  );
}
