import { account } from '../account/feature';
import { documents } from '../documents/feature';
import { evidence } from '../evidence/feature';
import { messages } from '../messages/feature';
import { pass } from '../pass/feature';
import { settings } from '../settings/feature';
import { visits } from '../visits/feature';

/** Tabs, and whatever features draw in one slot, appear in this order. */
export const FEATURES = [documents, evidence, visits, pass, messages, account, settings];

export const TABS = FEATURES.flatMap((feature) => feature.tab ?? []);
export const PAGES = FEATURES.flatMap((feature) => feature.screens ?? []);
