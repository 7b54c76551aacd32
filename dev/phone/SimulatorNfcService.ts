import { FakeNfcService } from '../fakes/FakeNfcService';
import { fetchSampleCards } from '../fakes/sampleCards';

/** A reader that finds the first sample card at once. */
export class SimulatorNfcService extends FakeNfcService {
  constructor(private readonly sandboxUrl: string) {
    super();
  }

  override async openSession(): Promise<boolean> {
    const [sample] = await fetchSampleCards(this.sandboxUrl);
    if (sample) {
      this.presentCard(sample.card);
    }
    return sample !== undefined;
  }
}
