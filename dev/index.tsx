import './preview.css';

import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { App } from '@/app/App';
import type { Services } from '@/types/services';

import { createPreviewServices } from './previewServices';
import { ScenarioError } from './ScenarioError';

const servicesPromise = createPreviewServices(new URLSearchParams(location.search));

function Preview() {
  const [services, setServices] = useState<Services | Error | null>(null);

  useEffect(() => {
    servicesPromise.then(setServices, setServices);
  }, []);

  if (services instanceof Error) return <ScenarioError error={services} />;
  return services && <App services={services} />;
}

registerRootComponent(Preview);
