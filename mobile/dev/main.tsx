import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createHttpApiClient } from '../src/api/httpApiClient';
import { App } from '../src/App';
import { createAppRuntime } from '../src/runtime/appRuntime';
import { DesktopPreview } from './panel/DesktopPreview';
import { createPreviewControls } from './previewControls';
import { buildDeviceUrl, consumeLaunchLink, SYSTEM_BARS_PARAMETER } from './previewUrl';
import { createStandIns } from './standIns';
import { blockRequestsWhileOffline } from './standIns/connectivity';
import { disableScreenReaderDetection } from './standIns/screenReader';
import { SystemUi } from './systemUi/SystemUi';
import { ThemeVariables } from './ui/ThemeVariables';
import './ui/fonts.css';
import './ui/base.css';

const DESKTOP_MIN_WIDTH = 820;

function startApp(hasSystemBars: boolean): ReactElement {
  blockRequestsWhileOffline();
  disableScreenReaderDetection();
  const api = createHttpApiClient(import.meta.env.API_URL);
  const runtime = createAppRuntime({ ...createStandIns(), api });
  window.previewControls = createPreviewControls(runtime, runtime.start());

  return (
    <>
      <App runtime={runtime} />
      <SystemUi hasSystemBars={hasSystemBars} />
    </>
  );
}

function startPreview(): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('index.html has no element with the id "root"');
  }
  const hasSystemBars = new URLSearchParams(window.location.search).has(SYSTEM_BARS_PARAMETER);
  const isDesktop = !hasSystemBars && window.innerWidth >= DESKTOP_MIN_WIDTH;
  const content = isDesktop ? (
    <DesktopPreview deviceUrl={buildDeviceUrl(consumeLaunchLink())} />
  ) : (
    startApp(hasSystemBars)
  );

  createRoot(rootElement).render(
    <>
      <ThemeVariables />
      {content}
    </>,
  );
}

startPreview();
