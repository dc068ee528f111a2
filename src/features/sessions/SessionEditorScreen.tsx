import { useRef, useState, type ReactNode } from 'react';
import { findUnsavedSession } from '../../database/drafts';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { useServices } from '../../services/ServicesContext';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { SessionEditor, type SessionEditorProps } from './SessionEditor';
import { loadSessionFormSource } from './sessionForm';

/** Accepting a record or moving the session changes its row; the key then restarts the form from that row. */
function RestartingEditor({ focusesNotes, ...props }: SessionEditorProps): ReactNode {
  const formKey = `${props.source.patient.id}:${props.source.session?.updatedAt}`;
  const [initialFormKey] = useState(formKey);
  // A restart must not open the keyboard again.
  return <SessionEditor key={formKey} {...props} focusesNotes={focusesNotes && formKey === initialFormKey} />;
}

export function SessionEditorScreen({ navigation, route }: ScreenProps<'SessionEditor'>): ReactNode {
  const { patientId, startsAt, focusesNotes } = route.params;
  const { random } = useServices();
  // A reload must find the same session again, also after it has been saved and is no longer a draft.
  const sessionIdRef = useRef(route.params.sessionId);

  const query = useDatabaseQuery(['sessionForm', route.key], async (database) => {
    sessionIdRef.current ??= (await findUnsavedSession(database, patientId))?.sessionId ?? random.createId();
    return loadSessionFormSource(database, { patientId, sessionId: sessionIdRef.current });
  });

  // A failed reload keeps `data`, and with it the form and its text.
  if (!query.data) return <QueryFallbackScreen query={query} onBack={navigation.goBack} />;
  return <RestartingEditor source={query.data} initialStartsAt={startsAt} focusesNotes={focusesNotes} />;
}
