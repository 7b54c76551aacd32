import QrGenerator from 'rn-qr-generator';

/** iOS: decodes with Core Image. */
export async function decodeQrCodes(fileUri: string): Promise<string[]> {
  const { values } = await QrGenerator.detect({ uri: fileUri });
  return values;
}
