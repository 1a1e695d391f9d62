import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppProviders } from '../../src/components/app/AppProviders';
import type { AppRuntime } from '../../src/createAppRuntime';
import { fakeComponents } from '../fakes/fakeComponents';

export function renderWithRuntime(runtime: AppRuntime, children: ReactNode): void {
  render(
    <AppProviders runtime={runtime} components={fakeComponents}>
      {children}
    </AppProviders>,
  );
}
