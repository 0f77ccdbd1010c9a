import { useEffect, useRef, useState } from 'react';
import { useApiClient } from '../../../api/ApiContext';
import { useIncident } from '../../../incident/IncidentContext';
import { useSession } from '../../../session/SessionContext';
import { CardSession } from './CardSession';
import type { CardState } from './cardTypes';
import { planCard, type CardPlan } from './planCard';

export interface Card {
  session: CardSession;
  state: CardState;
  plan: CardPlan;
}

interface CardControls {
  /** `null` until files are added. */
  card: Card | null;
  addFiles: CardSession['addFiles'];
  closeCard: () => void;
}

export function useCard(): CardControls {
  const client = useApiClient();
  const ids = { userId: useSession().user.id, incidentId: useIncident().id };
  const sessionRef = useRef<CardSession>(null);
  const [card, setCard] = useState<Card | null>(null);
  useEffect(() => () => sessionRef.current?.dispose(), []);

  function createSession(): CardSession {
    const session: CardSession = new CardSession(client, ids, state => {
      if (sessionRef.current === session) setCard({ session, state, plan: planCard(state) });
    });
    return session;
  }

  return {
    card,
    addFiles: files => (sessionRef.current ??= createSession()).addFiles(files),
    closeCard() {
      sessionRef.current?.dispose();
      sessionRef.current = null;
      setCard(null);
    },
  };
}
