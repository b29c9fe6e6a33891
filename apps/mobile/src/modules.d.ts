/** Types for imports that come with none. */

// Metro turns an imported sound into an asset id.
declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module 'react-native-progress/Circle' {
  export { Circle as ProgressCircle } from 'react-native-progress';
}
