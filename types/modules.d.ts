// react-native-progress declares types for its root module only.
declare module 'react-native-progress/Bar' {
  const Bar: typeof import('react-native-progress').Bar;
  export default Bar;
}
