import type {StackParams} from './routes';

// Types `useNavigation()` and the navigation ref throughout the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {
      Tabs: StackParams['Tabs'];
    }
  }
}
