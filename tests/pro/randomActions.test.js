import { files } from '../support/fakeFiles';
import { disk } from '../support/fakeStorage';
import { expectWhatWasAcknowledged, runRandomly } from '../support/randomOwner';
import { entriesOf } from '../support/records';

test('sync changes nothing that the user was told, and a new phone gets all of it', () =>
  runRandomly({
    isSynced: true,
    afterStep: expectWhatWasAcknowledged,
    async atEnd({ told, perform }) {
      await perform({ kind: 'restart' }, 'none');
      disk.reset(entriesOf({ settings: { syncEnabled: true } }));
      files.clear();
      await perform({ kind: 'restart' }, 'none');
      expectWhatWasAcknowledged(told);
    },
  }));
