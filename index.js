import { registerRootComponent } from 'expo';

import { App } from '@/components/App';
import { loadSharedChunkOnDemand } from '@/services/device/sharedChunk';

loadSharedChunkOnDemand();
registerRootComponent(App);
