import { fireEvent, render, screen } from '@testing-library/react-native';
import { createNativeCameraService } from './NativeCameraService';

const mockController = { setTorchMode: jest.fn().mockResolvedValue(undefined) };

jest.mock('react-native-vision-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function Camera({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ controller: mockController }));
    return <View testID="camera" {...props} />;
  }

  return { Camera, useObjectOutput: jest.fn() };
});

const { ScannerView } = createNativeCameraService();

it('turns the torch on only after the camera session has started', () => {
  render(
    <ScannerView isActive isTorchOn onScan={jest.fn()} onError={jest.fn()} />
  );
  expect(mockController.setTorchMode).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('camera'), 'started');

  expect(mockController.setTorchMode).toHaveBeenCalledWith('on');
});
