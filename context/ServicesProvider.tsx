import { createContext, useContext, useState, type PropsWithChildren } from 'react';
import { reportError } from '@/services/crash-reports';
import { createPhotoStore } from '@/services/photos';
import { joinedWhileRunning } from '@/services/queue';
import { createRecogniser } from '@/services/recognition';
import { createSessionService } from '@/services/session';
import { createSettingsStore } from '@/services/settings';
import { createSharing } from '@/services/sharing';
import { createScanRepository } from '@/services/storage';
import { createSubscriptionService } from '@/services/subscription';

function createServices() {
  const settings = createSettingsStore();
  const sharing = createSharing();
  return {
    scans: createScanRepository(),
    photos: createPhotoStore(),
    settings,
    session: createSessionService(settings),
    subscription: createSubscriptionService(),
    sharing: { ...sharing, share: joinedWhileRunning(sharing.share) },
    recogniser: createRecogniser(),
    reportError,
  };
}

export type Services = ReturnType<typeof createServices>;

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ children }: PropsWithChildren) {
  const [services] = useState(createServices);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider');
  return services;
}
