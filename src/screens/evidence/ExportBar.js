import { StyleSheet, View } from 'react-native';
import { Button, ProgressBar, space, Text, useFormat, useT } from '../../components';
import { exportBundle, stopExport } from '../../store/evidence/bundle';
import { useEvidence } from '../../store/evidence/hooks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/preferences/selectors';
import { useMembership, useOutcomeToast } from '../shared';

/** @param {{ holdings: import('@shared-compliance/contract/evidence').Holdings }} props */
export function ExportBar({ holdings }) {
  const t = useT();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const showOutcome = useOutcomeToast();
  const { companyId, company } = useMembership();
  const language = useAppSelector(selectLanguage);
  const exporting = useEvidence(companyId, 'exporting');

  if (!exporting) {
    const name = t('evidence.export.name', { company: company.name, date: holdings.asOf });
    return (
      <Button
        icon="download"
        label={t('evidence.export.start', { size: format.size(holdings.bundleBytes) })}
        onPress={async () =>
          showOutcome(await dispatch(exportBundle({ companyId, holdings, language, name })))
        }
      />
    );
  }
  const label = t('evidence.export.progress', { progress: exporting.progress });
  return (
    <View style={styles.bar}>
      <View style={styles.progress}>
        <Text variant="detail" tabular>
          {label}
        </Text>
        <ProgressBar label={label} fraction={exporting.progress} />
      </View>
      <Button variant="quiet" label={t('common.cancel')} onPress={() => dispatch(stopExport(companyId))} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  progress: { flex: 1, gap: space.xs },
});
