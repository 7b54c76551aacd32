module.exports = {
  dependencies: {
    // ML Kit needs iOS 15.5 and has no build for Apple-silicon simulators. iOS scans with AVFoundation.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // Android decodes photos with ML Kit.
    'rn-qr-generator': { platforms: { android: null } },
  },
};
