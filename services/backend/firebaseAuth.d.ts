import 'firebase/auth';

// The package's React Native build exports this function, but its default typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
