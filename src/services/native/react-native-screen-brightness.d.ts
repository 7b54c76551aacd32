declare module 'react-native-screen-brightness' {
  /** A `level` ranges from 0 to 1. */
  const ScreenBrightness: {
    getBrightness(): Promise<number>;
    setBrightness(level: number): Promise<number>;
    /** Android only. A negative `level` removes the window's override. */
    setAppBrightness(level: number): Promise<number>;
  };
  export default ScreenBrightness;
}
