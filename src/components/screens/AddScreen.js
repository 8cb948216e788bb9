import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';

import { strings } from '../../utils/strings';
import { Shelf } from '../product/Shelf';
import { Banner } from '../ui/Banner';
import { Feature } from '../ui/Feature';
import { Card, Stack } from '../ui/layout';
import { Page, PageTitle } from '../ui/Page';
import { Tappable } from '../ui/Tappable';

const WAYS = /** @type {const} */ ([
  { screen: 'Scan', glyph: ScanBarcode, title: strings.actions.scan, message: strings.add.scan },
  {
    screen: 'Form',
    glyph: PenLine,
    title: strings.actions.addManually,
    message: strings.add.manual,
  },
]);

/** @param {import('../navigation/routes').TabProps<'Add'>} props */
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
