import '@fontsource/source-serif-4/latin-600.css';
import './styles/tokens.css';
import './styles/base.css';
import './styles/controls.css';
import './styles/frame.css';
import './styles/lists.css';
import './styles/editors.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { lazy, StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { queryClient } from './server/queryClient';
import { SessionGate } from './session/SessionGate';
import { LanguageProvider } from './ui/language';

const Workspace = lazy(() => import('./frame/Workspace'));

const root = document.getElementById('root');
if (!root) throw new Error('index.html has no root element.');

createRoot(root).render(
  <StrictMode>
    <LanguageProvider>
      <QueryClientProvider client={queryClient}>
        <SessionGate>
          <Workspace />
        </SessionGate>
      </QueryClientProvider>
    </LanguageProvider>
  </StrictMode>,
);
