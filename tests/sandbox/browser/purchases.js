// One chunk for both: Metro would load the SDK before Home if two chunks shared it.
import Purchases from 'react-native-purchases';

import * as purchases from '@/services/device/purchases';

export { Purchases, purchases };
