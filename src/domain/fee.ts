import type { SessionFields } from './session';

export type SessionFee = Pick<SessionFields, 'feeCents' | 'isPaid'>;
type BilledSession = SessionFee & Pick<SessionFields, 'status'>;

/** The amount that applies if the session is charged. A done session never picks up a later patient fee. */
export function getSessionAmount(session: BilledSession, patientFeeCents: number | null): number | null {
  return session.status === 'done' ? session.feeCents : (session.feeCents ?? patientFeeCents);
}

export function isChargedAsMissed(session: BilledSession): boolean {
  return session.status === 'missed' && session.feeCents !== null;
}

/** The fee rule: returns what a session stores, given that `feeCents` is its amount if charged. */
export function resolveSessionFee(
  { status, feeCents, isPaid, isMissedCharged }: BilledSession & { isMissedCharged: boolean },
  patientFeeCents: number | null,
): SessionFee {
  if (isPaid && feeCents) return { feeCents, isPaid };
  if (status === 'done') return { feeCents, isPaid: false };
  if (status === 'missed') return { feeCents: isMissedCharged ? feeCents : null, isPaid: false };
  // Nothing is owed, but a custom amount stays for when the session is marked done again.
  return { feeCents: feeCents === patientFeeCents ? null : feeCents, isPaid: false };
}

export function getFeeAfterStatusChange(
  session: BilledSession,
  status: BilledSession['status'],
  patientFeeCents: number | null,
): SessionFee {
  const feeCents = getSessionAmount(session, patientFeeCents);
  return resolveSessionFee(
    { status, feeCents, isPaid: session.isPaid, isMissedCharged: isChargedAsMissed(session) },
    patientFeeCents,
  );
}

/** An unpaid amount that came from the wrong patient's fee becomes the right patient's. */
export function getFeeCentsAfterMove(
  session: BilledSession,
  { oldFeeCents, newFeeCents }: { oldFeeCents: number | null; newFeeCents: number | null },
): number | null {
  const isCharged = session.status === 'done' || isChargedAsMissed(session);
  return isCharged && !session.isPaid && session.feeCents === oldFeeCents ? newFeeCents : session.feeCents;
}
