import { Text, useT } from '../../components';
import { CompanyScreen } from '../shared';
import { Explanations } from './Explanations';

const COLLECTED = /** @type {const} */ ({
  contact: 'user',
  content: 'message-square',
  reading: 'file-text',
  location: 'map-pin',
  identifiers: 'hash',
  errors: 'activity',
});

export function Privacy() {
  const t = useT();
  return (
    <CompanyScreen title={t('settings.collected.title')}>
      <Text>{t('settings.collected.intro')}</Text>
      <Explanations topic="collected" icons={COLLECTED} note={t('settings.collected.erasure')} />
    </CompanyScreen>
  );
}
