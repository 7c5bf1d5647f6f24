import { accountFeature } from './account/feature';
import { companiesFeature } from './companies/feature';
import { connectionFeature } from './connection/feature';
import { documentsFeature } from './documents/feature';
import { evidenceFeature } from './evidence/feature';
import { messagesFeature } from './messages/feature';
import { navigationFeature } from './navigation/slice';
import { passesFeature } from './passes/feature';
import { preferencesFeature } from './preferences/feature';
import { pushFeature } from './push/feature';
import { sessionFeature } from './session/feature';
import { visitsFeature } from './visits/feature';

/** Every feature, under the name of its state and its stored rows. types.js says what one declares. */
export const features = {
  session: sessionFeature,
  preferences: preferencesFeature,
  connection: connectionFeature,
  navigation: navigationFeature,
  companies: companiesFeature,
  documents: documentsFeature,
  visits: visitsFeature,
  passes: passesFeature,
  evidence: evidenceFeature,
  messages: messagesFeature,
  push: pushFeature,
  account: accountFeature,
};
