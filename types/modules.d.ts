// react-native-progress declares types for its root module only.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
