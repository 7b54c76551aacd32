import { FakeNfcService } from '../fakes/FakeNfcService';
import { fetchSampleCards, type SampleCard } from '../fakes/sampleCards';

const PICKER_LABEL = 'Fake NFC: choose a card';

/** Offers the sample cards in a menu while a session waits. They count attempts until a reload. */
export class PreviewNfcService extends FakeNfcService {
  private samples: SampleCard[] | undefined;
  private picker: HTMLSelectElement | undefined;

  override async openSession(): Promise<boolean> {
    const [isConnected] = await Promise.all([
      super.openSession(),
      this.showPicker(),
    ]);
    return isConnected;
  }

  override closeSession(): Promise<void> {
    this.picker?.remove();
    return super.closeSession();
  }

  private async showPicker(): Promise<void> {
    this.samples ??= await fetchSampleCards(location.origin);
    const picker = Object.assign(document.createElement('select'), {
      className: 'card-picker',
      ariaLabel: PICKER_LABEL,
    });
    picker.append(
      new Option(PICKER_LABEL),
      ...this.samples.map(({ title }) => new Option(title))
    );
    picker.addEventListener('change', () => {
      const sample = this.samples?.find(({ title }) => title === picker.value);
      if (sample) {
        picker.remove();
        this.presentCard(sample.card);
      }
    });
    this.picker = picker;
    document.body.append(picker);
  }
}
