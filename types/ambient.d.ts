// What JSDoc cannot say: the types that libraries take by declaration merging.
import type { StackParams } from '@/components/navigation/routes';
import type { Theme } from '@/styles/themes';

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
