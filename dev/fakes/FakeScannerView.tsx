import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ListItem,
  Notice,
  Sheet,
  TextButton,
  TextField,
} from '../../src/components/ui';
import { FakeViewfinder } from './FakeViewfinder';

/** A real scanner reports a code on every frame. */
const FRAME_COUNT = 30;

interface SampleCode {
  title: string;
  qrPayload: string;
}

interface FakeScannerViewProps {
  sandboxUrl: string;
  onScan: (qrPayload: string) => void;
}

async function fetchSampleCodes(sandboxUrl: string): Promise<SampleCode[]> {
  const response = await fetch(`${sandboxUrl}/sandbox/sample-codes`);
  const page = (await response.json()) as { items: SampleCode[] };
  return page.items;
}

export function FakeScannerView({
  sandboxUrl,
  onScan,
}: FakeScannerViewProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [pastedPayload, setPastedPayload] = useState('');
  const samples = useQuery({
    queryKey: ['sampleCodes'],
    queryFn: () => fetchSampleCodes(sandboxUrl),
    enabled: isOpen,
  });

  function scanPayload(qrPayload: string): void {
    setIsOpen(false);
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
      onScan(qrPayload);
    }
  }

  return (
    <View style={styles.view}>
      <FakeViewfinder />
      <TextButton
        label="Fake camera: choose a code"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Fake camera" onClose={() => setIsOpen(false)}>
          <TextField
            label="QR payload"
            value={pastedPayload}
            autoCapitalize="none"
            onChangeText={setPastedPayload}
          />
          <Button
            variant="onSheet"
            label="Scan this payload"
            onPress={() => scanPayload(pastedPayload)}
          />
          {samples.isError && (
            <Notice
              tone="warning"
              message="The sandbox did not return the sample codes."
            />
          )}
          <View>
            {samples.data?.map(({ title, qrPayload }) => (
              <ListItem
                key={title}
                title={title}
                onPress={() => scanPayload(qrPayload)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
